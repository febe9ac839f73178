import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, BackHandler, Linking, Platform } from 'react-native';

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

  /**
   * Blanks the app in Android's list of recent apps until the returned function runs. Android takes
   * that picture before JavaScript could cover the screen. This also blocks screenshots.
   */
  hideRecentsPreview() {
    if (Platform.OS !== 'android') return () => {};
    preventScreenCaptureAsync().catch(console.error);
    return () => {
      // It rejects when the activity is gone, and the window's flag with it.
      allowScreenCaptureAsync().catch(() => {});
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
