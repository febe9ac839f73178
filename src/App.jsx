import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useSnackbar } from './components';
import { ErrorBoundary, FatalErrorScreen } from './components/ErrorBoundary';
import { SnackbarProvider } from './components/SnackbarProvider';
import { DeviceAdaptersContext, useDeviceAdapters } from './device';
import { translate } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { trackConnectivity } from './offline/connectivity';
import { loadPersistedStore } from './offline/loadPersistedStore';
import { DeviceStoreContext, useDeviceValue } from './offline/storedValues';
import { createSessionManager } from './session/createSessionManager';
import { SessionProvider } from './session/SessionProvider';
import { AppThemeProvider } from './theme/AppThemeProvider';
import { fontAssets } from './theme/fontAssets';

/** Reads everything that the first screen needs from the device. It sends no request. */
async function loadLocalState({ serverUrl, deviceAdapters, onWriteError }) {
  const [sessionManager, deviceStore] = await Promise.all([
    createSessionManager({ serverUrl, deviceAdapters, onWriteError }),
    loadPersistedStore({ storageKey: 'evenkeel.device', initialState: {}, onWriteError }),
    loadFonts(fontAssets),
  ]);
  return { sessionManager, deviceStore };
}

function LoadedApp({ sessionManager }) {
  const { system } = useDeviceAdapters();
  const [appearance] = useDeviceValue('appearance', 'system');
  useEffect(() => {
    system.setAppearance(appearance);
  }, [system, appearance]);

  return (
    <AppThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <SessionProvider sessionManager={sessionManager}>
          <AppNavigation />
        </SessionProvider>
      </ErrorBoundary>
    </AppThemeProvider>
  );
}

function AppLoader({ serverUrl }) {
  const deviceAdapters = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (result) {
      hideSplashScreen();
      return;
    }
    const onWriteError = () =>
      showSnackbar({ message: translate('sync.storageFailed'), isError: true });
    loadLocalState({ serverUrl, deviceAdapters, onWriteError }).then(setResult, (error) => {
      console.error(error);
      setResult({ error });
    });
  }, [result, serverUrl, deviceAdapters, showSnackbar]);

  if (!result) return null;
  if (result.error) {
    return (
      <AppThemeProvider>
        <FatalErrorScreen onRetry={() => setResult(null)} />
      </AppThemeProvider>
    );
  }
  return (
    <DeviceStoreContext value={result.deviceStore}>
      <LoadedApp sessionManager={result.sessionManager} />
    </DeviceStoreContext>
  );
}

export function App({ serverUrl, deviceAdapters }) {
  useEffect(() => trackConnectivity(), []);
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SnackbarProvider>
            <AppLoader serverUrl={serverUrl} />
          </SnackbarProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceAdaptersContext>
  );
}
