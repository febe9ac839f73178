import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import { SNACKBAR_DURATION_MS, SnackbarContext } from './SnackbarContext';

function createSnackbarController() {
  const store = createStore(() => ({ snackbar: null, footerHeight: 0 }));
  let dismissTimer;

  function dismissSnackbar() {
    clearTimeout(dismissTimer);
    store.setState({ snackbar: null });
  }

  function showSnackbar(snackbar) {
    clearTimeout(dismissTimer);
    dismissTimer = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
    store.setState({ snackbar });
    AccessibilityInfo.announceForAccessibility(snackbar.message);
  }

  return { store, showSnackbar, dismissSnackbar };
}

export function SnackbarProvider({ children }) {
  const [controller] = useState(createSnackbarController);
  return <SnackbarContext value={controller}>{children}</SnackbarContext>;
}
