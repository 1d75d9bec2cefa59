import type { AppConfig } from '@/config/releaseConfig';

import type { CrashReporter } from './crashReporter';
import type { DeviceServices } from './deviceServices';
import type { IdentityProviders } from './identityProviders';

/** Everything that differs between a release, Expo Go and the browser preview. */
export interface AppServices extends DeviceServices {
  config: AppConfig;
  crashReporter: CrashReporter;
  identityProviders: IdentityProviders;
}

let registeredServices: AppServices | undefined;

export function setServices(services: AppServices): void {
  registeredServices = services;
}

export function getServices(): AppServices {
  if (!registeredServices) throw new Error('getServices was called before registerApp.');
  return registeredServices;
}
