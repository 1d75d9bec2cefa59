// PENDING
import type { AppConfig } from '@/config/releaseConfig';

export type IdentityProviders = object;

export function createIdentityProviders(_config: AppConfig): IdentityProviders {
  return {};
}
