import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fontFamilies, radii, spacing, useAppTheme } from '../../src/theme';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const LABELS = { date: 'Date', time: 'Time' };

function InlinePicker({ mode, value, minimumDate, maximumDate, onChange }) {
  const { colors } = useAppTheme();
  const formatLimit = (limit) =>
    limit && mode === 'date' ? format(limit, FORMATS.date) : undefined;

  function handleChange({ target }) {
    if (!target.validity.valid) return;
    const parts = { date: format(value, FORMATS.date), time: format(value, FORMATS.time) };
    const { date, time } = { ...parts, [mode]: target.value };
    onChange(parseISO(`${date}T${time}`));
  }

  return (
    <input
      type={mode}
      required
      aria-label={LABELS[mode]}
      defaultValue={format(value, FORMATS[mode])}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={handleChange}
      style={{
        padding: spacing.lg,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: colors.text,
        font: `24px ${fontFamilies.serifBold}`,
      }}
    />
  );
}

export const dateTimePicker = { InlinePicker };
