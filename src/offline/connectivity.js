import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports the network and foreground state to React Query until the returned function runs. */
export function trackConnectivity() {
  // NetInfo's reachability check would contact a third-party host.
  configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState !== 'background'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
