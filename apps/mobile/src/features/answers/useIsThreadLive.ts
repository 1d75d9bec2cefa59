import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useIsOnline } from '@/api/connectivity';

const subscribeToForeground = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** Whether the thread's screen is on top, in a foreground app that is online. */
export function useIsThreadLive(): boolean {
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  return isScreenFocused && isForeground && isOnline;
}
