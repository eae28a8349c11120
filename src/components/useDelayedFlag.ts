import { useEffect, useState } from 'react';

/** True once `flag` has been true for `delayMs`, so that a quick task flashes no indicator. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!flag) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);
  return flag && hasElapsed;
}
