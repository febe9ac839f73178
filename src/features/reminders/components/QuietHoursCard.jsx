import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  DateTimePrompt,
  EnterTransition,
  IconTile,
  ScalePressable,
  SwitchRow,
} from '../../../components';
import { useAccountValue } from '../../../offline';
import { radii, spacing, useAppTheme } from '../../../theme';
import { formatWallClockTime, getWallClockTime, parseWallClockTime } from '../../notifications';
import { NightSky } from './NightSky';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

function TimeButton({ label, time, onPress }) {
  const { colors } = useAppTheme();
  return (
    <ScalePressable onPress={onPress} style={[styles.time, { backgroundColor: colors.surface }]}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title">{formatWallClockTime(time)}</AppText>
    </ScalePressable>
  );
}

/** `onChange` receives the changed fields of `{ quietStart, quietEnd }`. */
export function QuietHoursCard({ settings, onChange }) {
  const { t } = useTranslation('reminders');
  const [editedName, setEditedName] = useState(null);
  const [lastQuietHours, setLastQuietHours] = useAccountValue(
    'reminders.lastQuietHours',
    DEFAULT_QUIET_HOURS,
  );
  const { quietStart, quietEnd } = settings;
  const isEnabled = quietStart !== quietEnd;

  function disableQuietHours() {
    setLastQuietHours({ quietStart, quietEnd });
    onChange({ quietEnd: quietStart });
  }

  function confirmTime(date) {
    setEditedName(null);
    onChange({ [editedName]: getWallClockTime(date) });
  }

  return (
    <Card isList>
      <SwitchRow
        leading={<IconTile icon={Moon} />}
        title={t('quietHours.title')}
        subtitle={t(isEnabled ? 'quietHours.on' : 'quietHours.off')}
        value={isEnabled}
        onChange={isEnabled ? disableQuietHours : () => onChange(lastQuietHours)}
      />
      {isEnabled && (
        <EnterTransition style={styles.range}>
          <NightSky />
          {['quietStart', 'quietEnd'].map((name) => (
            <TimeButton
              key={name}
              label={t(`quietHours.${name}`)}
              time={settings[name]}
              onPress={() => setEditedName(name)}
            />
          ))}
        </EnterTransition>
      )}
      {editedName && (
        <DateTimePrompt
          mode="time"
          title={t(`quietHours.pick.${editedName}`)}
          value={parseWallClockTime(settings[editedName])}
          onConfirm={confirmTime}
          onDismiss={() => setEditedName(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  range: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginVertical: spacing.sm,
    padding: spacing.sm,
    paddingTop: 60,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  time: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '45%',
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
