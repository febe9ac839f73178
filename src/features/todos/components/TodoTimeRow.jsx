import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCurrentMinute } from '../../../calendar';
import { ErrorText, IconButton, IconTile, ListRow, MenuSheet } from '../../../components';
import { formatDayAndTime } from '../../../i18n/formatters';
import { listTimePresets } from '../timePresets';
import { DayAndTimePrompt } from './DayAndTimePrompt';

/** Edits the optional time `name` ('dueAt' or 'remindAt'). A `dueAt` adds presets relative to it. */
export function TodoTimeRow({ name, icon, tone, dueAt, value, onChange, error }) {
  const { t } = useTranslation('todos');
  const now = useCurrentMinute();
  const [openPrompt, setOpenPrompt] = useState(null);
  const closePrompt = () => setOpenPrompt(null);

  function openPresets() {
    Keyboard.dismiss();
    setOpenPrompt('presets');
  }

  const presetItems = listTimePresets(now, dueAt).map((preset) => ({
    icon: preset.icon,
    tone,
    title: t(`presets.${preset.key}`),
    subtitle: formatDayAndTime(preset.time, now),
    onPress: () => onChange(preset.time),
  }));
  const pickerItem = {
    icon: CalendarClock,
    tone: 'neutral',
    title: t('presets.custom'),
    onPress: () => setOpenPrompt('picker'),
  };

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`editor.${name}.label`)}
        subtitle={value ? formatDayAndTime(value, now) : t('editor.notSet')}
        hasChevron={!value}
        onPress={openPresets}
        trailing={
          value && (
            <IconButton
              variant="plain"
              icon={X}
              color="secondaryText"
              label={t(`editor.${name}.clear`)}
              onPress={() => onChange(null)}
            />
          )
        }
      />
      <ErrorText message={error} />
      <MenuSheet
        isOpen={openPrompt === 'presets'}
        title={t(`editor.${name}.prompt`)}
        items={[...presetItems, pickerItem]}
        onClose={closePrompt}
      />
      {openPrompt === 'picker' && (
        <DayAndTimePrompt value={value ?? dueAt} onConfirm={onChange} onClose={closePrompt} />
      )}
    </>
  );
}
