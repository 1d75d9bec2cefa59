import { Platform } from 'react-native';

import type { IdentityProviders } from '@/services/identityProviders';

import { AppleSignInButton } from './AppleSignInButton';

const AUTHENTICATION = { credential: { idToken: 'test-login', nonce: 'test-login' }, fullName: '' };
const provider = { authenticate: async () => AUTHENTICATION };

/** The development server accepts any credential as the test login's. */
export const identityProviders: IdentityProviders = {
  apple: Platform.OS === 'android' ? undefined : { ...provider, Button: AppleSignInButton },
  google: provider,
};
