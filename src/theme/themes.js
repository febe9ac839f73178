import { StyleSheet } from 'react-native';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors';
import { fontFamilies, textVariants } from './tokens';

function createTextColorStyles(colors) {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

function buildPaperTheme({ isDark, colors, shadows }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    shadows,
    textColorStyles: createTextColorStyles(colors),
    fonts: { ...configureFonts({ config: { fontFamily: fontFamilies.sans } }), ...textVariants },
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseOnSurface: colors.inverseText,
      outline: colors.strongBorder,
      outlineVariant: colors.border,
    },
  };
}

export const themesByColorScheme = {
  light: buildPaperTheme({
    isDark: false,
    colors: lightColors,
    shadows: {
      card: '0 4px 18px rgba(109, 63, 224, 0.08)',
      floating: '0 8px 28px rgba(52, 30, 110, 0.16)',
    },
  }),
  dark: buildPaperTheme({
    isDark: true,
    colors: darkColors,
    shadows: {
      card: '0 4px 18px rgba(0, 0, 0, 0.18)',
      floating: '0 8px 28px rgba(0, 0, 0, 0.45)',
    },
  }),
};
