import { useTheme } from 'react-native-paper';

/** Returns `{ colors, textColorStyles, shadows, dark }` for the current color scheme. */
export const useAppTheme = useTheme;
