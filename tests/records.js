import { randomUUID } from 'node:crypto';
import { getDeviceDate, getWeekKey } from '../src/calendar/dates';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const PARTNER_ID = '22222222-2222-4222-8222-222222222222';
export const COUPLE_ID = '33333333-3333-4333-8333-333333333333';

export function buildSoloUser(fields) {
  return {
    id: USER_ID,
    email: 'alex@example.com',
    displayName: 'Alex',
    interests: [],
    city: '',
    budget: 'medium',
    timezone: 'UTC',
    quietStart: '22:00',
    quietEnd: '07:00',
    reminderTone: 'gentle',
    eveningReminderEnabled: false,
    balanceChipStyle: 'percentages',
    hasPassword: true,
    coupleId: null,
    couple: null,
    partner: null,
    ...fields,
  };
}

export function buildPairedUser(fields) {
  return buildSoloUser({
    coupleId: COUPLE_ID,
    couple: {
      id: COUPLE_ID,
      timezone: 'UTC',
      inviteCode: null,
      inviteUrl: null,
      inviteExpiresAt: null,
      pairedAt: '2026-01-05T12:00:00Z',
    },
    partner: { id: PARTNER_ID, displayName: 'Sam', interests: [] },
    ...fields,
  });
}

export function buildEntry(fields) {
  const now = new Date();
  return {
    id: randomUUID(),
    coupleId: COUPLE_ID,
    userId: USER_ID,
    title: 'Dishes',
    isTitleHidden: false,
    minutes: 15,
    area: 'chores',
    tag: 'rhythm',
    tagSource: 'auto',
    icon: 'dishes',
    source: 'text',
    doneAt: now.toISOString(),
    weekKey: getWeekKey(getDeviceDate(now)),
    localDate: getDeviceDate(now),
    ...fields,
  };
}
