import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to `deadline` (epoch milliseconds) by the clock, as timers pause in the background. */
export function useSecondsUntil(deadline: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000))
  );
}
