import { configureClient } from '@/api/client';
import { monitorConnectivity, probeConnectivity } from '@/api/connectivity';
import { getSessionToken, restoreSession } from '@/features/auth/sessionStore';
import { replaceRejectedToken } from '@/features/auth/signInGate';
import { getServices } from '@/services/registry';
import { hydrateStores } from '@/storage/persistedStore';

/** Connects the API client and loads device state. Unreadable state leaves its defaults in place. */
export async function initializeApp(): Promise<void> {
  const { apiUrl } = getServices().config;
  configureClient({
    baseUrl: apiUrl,
    getToken: getSessionToken,
    onTokenRejected: replaceRejectedToken,
    onUnreachable: probeConnectivity,
  });
  monitorConnectivity(apiUrl);
  await Promise.allSettled([hydrateStores(), restoreSession()]);
}
