import { createContext, use } from 'react';

export const ScreenContext = createContext({
  presentation: 'root',
  isFocused: true,
  hasFloatingBar: false,
});

/** Returns `{ presentation, isFocused, hasFloatingBar }` for the enclosing route. */
export function useScreen() {
  return use(ScreenContext);
}
