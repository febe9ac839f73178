import { Appearance, Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),
  /** Applies 'system', 'light' or 'dark' to native views such as the keyboard and pickers. */
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
