import { MINUTE_DURATION_MS } from '../../calendar';
import { DAY_DURATION_MS } from '../../calendar/dates';

// In this module an `instant` is epoch milliseconds and a `time` is "HH:mm".

function getDeviceUtcOffset(instant) {
  return -new Date(instant).getTimezoneOffset() * MINUTE_DURATION_MS;
}

function getMillisecondOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return (hours * 60 + minutes) * MINUTE_DURATION_MS;
}

/** How far a wall clock advances from one millisecond of the day to another. */
function getClockDistance(from, to) {
  return (to - from + DAY_DURATION_MS) % DAY_DURATION_MS;
}

function isQuietAt(millisecondOfDay, { quietStart, quietEnd }) {
  const [start, end] = [quietStart, quietEnd].map(getMillisecondOfDay);
  return getClockDistance(start, millisecondOfDay) < getClockDistance(start, end);
}

/** Quiet hours include their start, exclude their end, and are off when both are equal. */
export function isInQuietHours(time, quietHours) {
  return isQuietAt(getMillisecondOfDay(time), quietHours);
}

/**
 * Returns `instant`, or the end of the quiet hours that contain it. `getUtcOffset(instant)` gives
 * the zone's offset in milliseconds.
 */
export function delayPastQuietHours(instant, quietHours, getUtcOffset = getDeviceUtcOffset) {
  const offset = getUtcOffset(instant);
  const millisecondOfDay = (instant + offset) % DAY_DURATION_MS;
  if (!isQuietAt(millisecondOfDay, quietHours)) return instant;

  const end =
    instant + getClockDistance(millisecondOfDay, getMillisecondOfDay(quietHours.quietEnd));
  const endOffset = getUtcOffset(end);
  const endAfterClockChange = end + offset - endOffset;
  // An end time that the clock change skips moves forward with the clocks.
  return getUtcOffset(endAfterClockChange) === endOffset ? endAfterClockChange : end;
}
