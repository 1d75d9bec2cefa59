import { readReleaseConfig } from '@/config/releaseConfig';

import { createCrashReporter } from './crashReporter';
import { deviceServices } from './deviceServices';
import { createIdentityProviders } from './identityProviders';
import type { AppServices } from './registry';

const config = readReleaseConfig();

export const nativeServices: AppServices = {
  ...deviceServices,
  config,
  crashReporter: createCrashReporter(),
  identityProviders: createIdentityProviders(config),
};
