import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { entriesCreateBodyMinutesMax } from '../api/generated/schemas';
import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LabeledField } from './LabeledField';

/** The next multiple of 5 (15 above an hour) in `direction`, which is 1 or -1. */
export function stepMinutes(minutes, direction) {
  const stepSize = minutes + direction > 60 ? 15 : 5;
  const roundSteps = direction > 0 ? Math.floor : Math.ceil;
  const stepped = (roundSteps(minutes / stepSize) + direction) * stepSize;
  return Math.min(entriesCreateBodyMinutesMax, Math.max(1, stepped));
}

function parseMinutes(text) {
  const digits = text.replace(/\D/g, '');
  return digits ? Number(digits) : null;
}

/** `value` is null while the number is empty. */
export function MinutesStepper({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  function renderStepButton(icon, label, direction) {
    const onPress = () => onChange(stepMinutes(value ?? 0, direction));
    return (
      <IconButton variant="tile" icon={icon} label={label} onPress={onPress} style={styles.step} />
    );
  }

  return (
    <LabeledField {...fieldProps}>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {renderStepButton(Minus, t('minutesStepper.decrease'), -1)}
        <TextInput
          aria-label={t('minutesStepper.label')}
          value={String(value ?? '')}
          onChangeText={(text) => onChange(parseMinutes(text))}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={4}
          selectTextOnFocus
          maxFontSizeMultiplier={1.6}
          style={[styles.input, { color: colors.text }]}
        />
        <AppText variant="title" style={styles.unit}>
          {t('minutesStepper.unit')}
        </AppText>
        {renderStepButton(Plus, t('minutesStepper.increase'), 1)}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
  step: { height: 44, borderRadius: radii.tile },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamilies.serifBold,
    fontSize: 20,
    textAlign: 'right',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flex: 1.1 },
});
