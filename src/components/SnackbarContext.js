import { createContext, use } from 'react';

export const SNACKBAR_DURATION_MS = 6000;

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar({ message, isError, onUndo, action: { label, onPress } })`. */
export function useSnackbar() {
  return use(SnackbarContext).showSnackbar;
}
