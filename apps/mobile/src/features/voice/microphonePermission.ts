import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import * as z from 'zod';

import { createPersistedStore } from '@/storage/persistedStore';

// Persisted, so that hidden voice buttons do not flash at startup.
const usePermissionStore = createPersistedStore({
  name: 'microphonePermission',
  version: 1,
  schema: z.object({ status: z.enum(['undetermined', 'granted', 'denied']) }),
  initialState: { status: 'undetermined' },
});

/** Shows the system's prompt if it is needed. Resolves to whether the app may record. */
export async function requestMicrophonePermission(): Promise<boolean> {
  let permission = await getRecordingPermissionsAsync();
  if (!permission.granted) permission = await requestRecordingPermissionsAsync();
  usePermissionStore.setState({ status: permission.status });
  return permission.granted;
}

async function refreshPermission(): Promise<void> {
  // The system reports no denial before the app has asked.
  if (usePermissionStore.getState().status === 'undetermined') return;
  const { status } = await getRecordingPermissionsAsync();
  usePermissionStore.setState({ status });
}

/** Follows changes made in the system's settings. */
export function useIsMicrophoneDenied(): boolean {
  useEffect(() => {
    void refreshPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, []);
  return usePermissionStore(({ status }) => status === 'denied');
}
