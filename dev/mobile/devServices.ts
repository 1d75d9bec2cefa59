import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceServices } from '@/services/deviceServices';
import type { AppServices } from '@/services/registry';

import { browserServices } from './browser/browserServices';
import { identityProviders } from './identityProviders';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. Playwright names its own instance. */
function getApiUrl(): string {
  if (isBrowser) {
    return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

export const devServices: AppServices = {
  ...(isBrowser ? browserServices : deviceServices),
  config: { apiUrl: getApiUrl(), supportEmail: 'support@example.com' },
  crashReporter: { recordError: (error) => console.error(error) },
  identityProviders,
};
