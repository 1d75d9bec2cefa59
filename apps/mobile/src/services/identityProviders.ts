import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type {
  AppleCredentialRequest,
  IdTokenCredentialRequest,
} from '@/api/generated/endpoints.schemas';
import type { AppConfig } from '@/config/releaseConfig';

import { AppleSignInButton } from './AppleSignInButton';

interface Authentication<Credential> {
  credential: Credential;
  /** The person's name at the provider, which prefills the display-name step. */
  fullName: string;
}

export interface IdentityProvider<Credential> {
  /** Opens the provider's dialog. Resolves to null if the user cancels it. */
  authenticate: () => Promise<Authentication<Credential> | null>;
}

/** A provider is absent if this build has no configuration for it on this platform. */
export interface IdentityProviders {
  apple?: IdentityProvider<AppleCredentialRequest> & {
    Button: ComponentType<{ onPress: () => void }>;
  };
  google?: IdentityProvider<IdTokenCredentialRequest>;
}

export function createIdentityProviders(config: AppConfig): IdentityProviders {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = config;
  const providers: IdentityProviders = {};
  if (Platform.OS === 'ios' && config.isAppleSignInEnabled) {
    providers.apple = { authenticate: authenticateWithApple, Button: AppleSignInButton };
  }
  if (Platform.OS === 'ios' ? iosClientId : webClientId) {
    GoogleSignin.configure({ webClientId, iosClientId });
    providers.google = { authenticate: authenticateWithGoogle };
  }
  return providers;
}

async function authenticateWithApple(): Promise<Authentication<AppleCredentialRequest> | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple returned no identityToken.');
    return {
      credential: { idToken: identityToken, nonce, authorizationCode },
      fullName: fullName ? formatFullName(fullName) : '',
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

async function authenticateWithGoogle(): Promise<Authentication<IdTokenCredentialRequest> | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // The app keeps its own session. Ending Google's makes the next sign-in offer every account.
  await GoogleSignin.signOut();
  const { idToken, user } = response.data;
  if (!idToken) throw new Error('Google returned no idToken.');
  return { credential: { idToken }, fullName: user.name ?? '' };
}
