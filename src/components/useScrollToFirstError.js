import { createContext, useCallback, useRef } from 'react';

/** Takes an error's element once it is laid out. */
export const ErrorLayoutContext = createContext(() => {});

function scrollToFirstError(scrollView, errorElements) {
  const [error] = errorElements
    .map((element) => element.getBoundingClientRect())
    .sort((first, second) => first.top - second.top);
  const viewport = scrollView.getBoundingClientRect();
  if (error.top >= viewport.top && error.bottom <= viewport.bottom) return;
  const contentTop = scrollView.getInnerViewRef().getBoundingClientRect().top;
  // Centering the error also shows its field.
  scrollView.scrollTo({ y: Math.max(0, error.top - contentTop - viewport.height / 2) });
}

/** Returns an ErrorLayoutContext value that scrolls to the first error if it is out of view. */
export function useScrollToFirstError(scrollViewRef) {
  const pendingElements = useRef([]);
  return useCallback(
    (element) => {
      pendingElements.current.push(element);
      requestAnimationFrame(() => {
        const elements = pendingElements.current.splice(0);
        const scrollView = scrollViewRef.current;
        if (scrollView && elements.length > 0) scrollToFirstError(scrollView, elements);
      });
    },
    [scrollViewRef],
  );
}
