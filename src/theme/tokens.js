export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { tile: 14, control: 18, card: 24, sheet: 32, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

export const FLOATING_BAR_HEIGHT = 64;

export const motion = {
  pressScale: 0.96,
  pressDurationMs: 100,
  enterDurationMs: 250,
  softSpring: { damping: 18, stiffness: 140, mass: 1 },
};

export const fontFamilies = {
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansBold: 'Inter_600SemiBold',
  serif: 'Fraunces_400Regular',
  serifBold: 'Fraunces_600SemiBold',
};

export const textVariants = {
  display: { fontFamily: fontFamilies.serifBold, fontSize: 34, lineHeight: 40 },
  headline: { fontFamily: fontFamilies.serifBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.serifBold, fontSize: 20, lineHeight: 26 },
  note: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.sansBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.sans, fontSize: 14, lineHeight: 20 },
  detailMedium: { fontFamily: fontFamilies.sansMedium, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.sansBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.sansBold, fontSize: 13, lineHeight: 18 },
};
