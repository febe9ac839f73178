import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, HorizontalScroll, ScalePressable } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { radii, spacing, useAppTheme } from '../../../theme';
import { CARD_DESIGNS } from '../artwork/designs';
import { CardArtwork } from './CardArtwork';

function DesignOption({ design, isSelected, onPress }) {
  const { t } = useTranslation('surpriseCards');
  const { colors } = useAppTheme();
  return (
    <ScalePressable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={[styles.outline, { borderColor: isSelected ? colors.primary : 'transparent' }]}>
        <CardArtwork design={design} style={styles.thumbnail} />
        {isSelected && (
          <View style={[styles.checkMark, { backgroundColor: colors.primary }]}>
            <Check size={12} strokeWidth={3} color={colors.onPrimary} />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'primary' : 'secondaryText'}
        maxFontSizeMultiplier={1.4}
      >
        {t(`designs.${design}`)}
      </AppText>
    </ScalePressable>
  );
}

export function DesignPicker({ value, onChange }) {
  const { t } = useTranslation('surpriseCards');
  const { haptics } = useDeviceAdapters();

  function selectDesign(design) {
    haptics.playSelection();
    onChange(design);
  }

  return (
    <HorizontalScroll role="radiogroup" aria-label={t('form.designLabel')}>
      {Object.keys(CARD_DESIGNS).map((design) => (
        <DesignOption
          key={design}
          design={design}
          isSelected={design === value}
          onPress={() => selectDesign(design)}
        />
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: spacing.xs },
  outline: { padding: 2, borderWidth: 2, borderRadius: radii.control },
  thumbnail: { width: 66, aspectRatio: 1.2 },
  checkMark: { position: 'absolute', top: -4, right: -4, padding: 4, borderRadius: radii.pill },
});
