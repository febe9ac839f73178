import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, ErrorText, ScalePressable, useIsShortScreen } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { radii, spacing, useAppTheme } from '../../../theme';
import { AnimatedCharacter } from '../characters/AnimatedCharacter';
import { EMOTIONS } from '../vocabulary';

// The longest label needs this width at the default text size.
const MIN_OPTION_WIDTH = 84;
const MAX_COLUMN_COUNT = 4;
const GRID_OVERHANG = spacing.sm;

function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (spacing.gutter - GRID_OVERHANG);
  const fittingCount = Math.floor(gridWidth / (MIN_OPTION_WIDTH * fontScale));
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
}

export function EmotionPicker({ value, onChange, error }) {
  const { t } = useTranslation('feelings');
  const { colors, shadows } = useAppTheme();
  const { haptics } = useDeviceAdapters();
  const width = `${Math.floor(100 / useColumnCount())}%`;
  const characterSize = useIsShortScreen() ? 42 : 56;
  const selectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    boxShadow: shadows.card,
  };

  function selectEmotion(emotion) {
    haptics.playSelection();
    onChange(emotion);
  }

  return (
    <>
      <ErrorText message={error} />
      <View role="radiogroup" aria-label={t('form.heading')} style={styles.grid}>
        {EMOTIONS.map((emotion) => (
          <ScalePressable
            key={emotion}
            role="radio"
            aria-checked={emotion === value}
            onPress={() => selectEmotion(emotion)}
            style={[styles.option, { width }, emotion === value && selectedStyle]}
          >
            <AnimatedCharacter
              emotion={emotion}
              size={characterSize}
              isActive={emotion === value}
            />
            <AppText variant="detailMedium" style={styles.label}>
              {t(`emotions.${emotion}.label`)}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -GRID_OVERHANG,
  },
  option: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  label: { marginHorizontal: -spacing.xs, fontSize: 12, lineHeight: 18, letterSpacing: -0.2 },
});
