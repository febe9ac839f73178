import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { resolveServerUrl } from './src/api/resolveServerUrl';
import { App } from './src/App';
import { phoneAdapters } from './src/device/phoneAdapters';

const serverUrl = resolveServerUrl({
  configuredUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  bundlerHost: Constants.expoConfig.hostUri,
  isDevelopmentBuild: __DEV__,
});

preventAutoHideAsync();
registerRootComponent(() => <App serverUrl={serverUrl} deviceAdapters={phoneAdapters} />);
