import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

/** `subtitle` is text or an element. `trailing` is outside the pressable area, for own controls. */
export function ListRow({
  leading,
  overline,
  title,
  titleColor,
  titleLineCount,
  subtitle,
  trailing,
  hasChevron = false,
  ...pressableProps
}) {
  const { colors } = useAppTheme();
  const Content = pressableProps.onPress ? ScalePressable : View;
  return (
    <View style={styles.row}>
      <Content style={styles.content} {...pressableProps}>
        {leading}
        <View style={styles.texts}>
          {Boolean(overline) && (
            <AppText variant="label" color="secondaryText">
              {overline}
            </AppText>
          )}
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="detail" color="secondaryText">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {hasChevron && <ChevronRight size={20} color={colors.secondaryText} />}
      </Content>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
