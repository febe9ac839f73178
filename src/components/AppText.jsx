import { StyleSheet, Text } from 'react-native';
import { textVariants, useAppTheme } from '../theme';

// Headings are already large, so they follow the system text size less than body text.
const MAX_FONT_SCALES = { display: 1.3, headline: 1.4, title: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` is a key of `textVariants` and `color` a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { textColorStyles } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[variantStyles[variant], textColorStyles[color], align && { textAlign: align }, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(textVariants);
