import { deviceServices } from '@/services/deviceServices';

import { createFakeIdentityProviders } from './identityProviders';

/** The phone's services, with fakes for those that keep state or leave the app. */
export function createFakeServices() {
  const secrets = new Map();
  return {
    ...deviceServices,
    config: { apiUrl: 'https://api.example.com', supportEmail: 'support@example.com' },
    crashReporter: { recordError: jest.fn() },
    identityProviders: createFakeIdentityProviders(),
    openSocket: jest.fn(() =>
      Object.assign(new EventTarget(), { send: jest.fn(), close: jest.fn() })
    ),
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    system: {
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      setAppearance: jest.fn(),
    },
  };
}
