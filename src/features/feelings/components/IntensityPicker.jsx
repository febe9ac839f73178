import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, LabeledField, ScalePressable } from '../../../components';
import { MIN_TOUCH_SIZE, radii, useAppTheme } from '../../../theme';
import { INTENSITIES } from '../vocabulary';

const OPACITY_PER_INTENSITY = 0.08;

/** The selected option is solid, and those below it deepen toward it. */
function getFillOpacity(intensity, selectedIntensity) {
  if (intensity === selectedIntensity) return 1;
  return intensity < selectedIntensity ? intensity * OPACITY_PER_INTENSITY : 0;
}

export function IntensityPicker({ value, onChange }) {
  const { t } = useTranslation('feelings');
  const { colors } = useAppTheme();
  return (
    <LabeledField
      label={t('form.intensityLabel')}
      accessory={
        <AppText variant="label" color="primary">
          {t(`intensities.${value}`)}
        </AppText>
      }
    >
      <View role="radiogroup" aria-label={t('form.intensityLabel')} style={styles.options}>
        {INTENSITIES.map((intensity) => (
          <ScalePressable
            key={intensity}
            role="radio"
            aria-checked={intensity === value}
            aria-label={t('form.intensityOption', {
              intensity,
              word: t(`intensities.${intensity}`),
            })}
            onPress={() => onChange(intensity)}
            style={[
              styles.option,
              {
                backgroundColor:
                  intensity < value ? colors.primaryContainer : colors.surfaceVariant,
              },
            ]}
          >
            <View
              style={[
                styles.fill,
                { backgroundColor: colors.primary, opacity: getFillOpacity(intensity, value) },
              ]}
            />
            <AppText variant="bodyStrong" color={intensity === value ? 'onPrimary' : 'text'}>
              {intensity}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', inset: 0 },
});
