import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, BackHandler, Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),

  /** Applies 'system', 'light' or 'dark' to native views such as the keyboard and pickers. */
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  /** Prevents the screen from sleeping until the returned function runs. */
  keepScreenAwake() {
    // Android rejects both calls while the app has no activity, and then shows no screen.
    activateKeepAwakeAsync().catch(() => {});
    return () => {
      deactivateKeepAwake().catch(() => {});
    };
  },

  /** Android's back key calls `onPress` instead of navigating, until the returned function runs. */
  interceptBackKey(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
