import { useEffect, useState } from 'react';

/** True once `flag` has been true for `delayMs`, and false as soon as `flag` is false. */
export function useDelayedFlag(flag, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  if (hasElapsed && !flag) setHasElapsed(false);
  useEffect(() => {
    if (!flag) return undefined;
    const timer = setTimeout(setHasElapsed, delayMs, true);
    return () => clearTimeout(timer);
  }, [flag, delayMs]);
  return hasElapsed;
}
