import { createContext, use } from 'react';

export const ScreenContext = createContext({
  presentation: 'root',
  hasFloatingBar: false,
  getIsFocused: () => true,
});

// Focus has its own context, so that switching tabs renders only the components that read it.
export const ScreenFocusContext = createContext(true);

/** False below a view with `display: 'none'`. */
export const HasLayoutContext = createContext(true);

/** Returns the constant `{ presentation, hasFloatingBar, getIsFocused }` of the enclosing route. */
export function useScreen() {
  return use(ScreenContext);
}

export function useIsScreenFocused() {
  return use(ScreenFocusContext);
}
