import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { REQUEST_TIMEOUT_MS } from './client';

/** Defines "online" as "the API answers", and refetches on return to the foreground. */
export function monitorConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShortTimeout: 3000,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // isInternetReachable is null while a probe runs; the previous verdict holds until it ends.
      const isOnline = isConnected === false ? false : isInternetReachable;
      if (typeof isOnline === 'boolean') setOnline(isOnline);
    })
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active')
    );
    return () => subscription.remove();
  });
}

export function probeConnectivity(): void {
  void NetInfo.refresh();
}

const subscribeToConnectivity = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
