import { useEffect, useState } from 'react';

import { REQUEST_TIMEOUT_MS } from './client';

/** True once `isPending` has been true for REQUEST_TIMEOUT_MS, which is when to offer Retry. */
export function useIsSlow(isPending: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), REQUEST_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isPending]);
  return isPending && hasTimedOut;
}
