import { useEffect, useState } from 'react';

const TYPING_DEBOUNCE_MS = 150;

/** `text` as it was when typing last paused. */
export function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
