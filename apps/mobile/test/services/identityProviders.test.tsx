import { createHash } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { AppleSignInButton } from '@/services/AppleSignInButton';
import { createIdentityProviders } from '@/services/identityProviders';
import { ThemeContext, themes } from '@/theme';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  formatFullName: ({ familyName, givenName }) => `${familyName}${givenName}`,
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const appleSignIn: jest.Mock = jest.mocked(signInAsync);
const googleSignIn: jest.Mock = jest.mocked(GoogleSignin.signIn);

const FULL_CONFIG = {
  isAppleSignInEnabled: true,
  googleWebClientId: 'web',
  googleIosClientId: 'ios',
};

function createProviders(platform, config: object = FULL_CONFIG) {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);
  const providers = createIdentityProviders({ apiUrl: 'https://api.example.com', ...config });
  replacement.restore();
  return providers;
}

beforeEach(() => {
  jest.clearAllMocks();
  appleSignIn.mockResolvedValue({
    identityToken: 'apple-id-token',
    authorizationCode: 'authorization-code',
    fullName: { familyName: '林', givenName: '梅' },
  });
  googleSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'google-id-token', user: { name: 'Mei Lin' } },
  });
});

test.each([
  ['ios', FULL_CONFIG, ['apple', 'google']],
  ['android', FULL_CONFIG, ['google']],
  ['ios', { googleWebClientId: 'web' }, []],
  ['android', { googleIosClientId: 'ios' }, []],
])('%s with %j offers %j', (platform, config, expectedProviders) => {
  expect(Object.keys(createProviders(platform, config))).toEqual(expectedProviders);
});

test('Apple gets the hash of the nonce that the server gets', async () => {
  const { credential } = await createProviders('ios').apple.authenticate();

  const expectedHash = createHash('sha256').update(credential.nonce).digest('hex');
  expect(appleSignIn).toHaveBeenCalledWith(expect.objectContaining({ nonce: expectedHash }));
});

test('Apple’s result carries the token, the authorization code and the name', async () => {
  expect(await createProviders('ios').apple.authenticate()).toMatchObject({
    credential: { idToken: 'apple-id-token', authorizationCode: 'authorization-code' },
    fullName: '林梅',
  });
});

test('cancelling Apple’s dialog resolves to null', async () => {
  appleSignIn.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await createProviders('ios').apple.authenticate()).toBeNull();
});

test('another Apple failure rejects', async () => {
  appleSignIn.mockRejectedValue(new Error('Request failed.'));

  await expect(createProviders('ios').apple.authenticate()).rejects.toThrow('Request failed.');
});

test.each([
  ['light', AppleAuthenticationButtonStyle.BLACK],
  ['dark', AppleAuthenticationButtonStyle.WHITE],
])('Apple’s button contrasts with the %s theme', async (mode, expectedStyle) => {
  await render(
    <ThemeContext value={themes[mode]}>
      <AppleSignInButton onPress={jest.fn()} />
    </ThemeContext>
  );

  expect(screen.root).toHaveProp('buttonStyle', expectedStyle);
});

test('Google’s result carries the token and the name', async () => {
  expect(await createProviders('android').google.authenticate()).toEqual({
    credential: { idToken: 'google-id-token' },
    fullName: 'Mei Lin',
  });
});

test('Google’s own session ends after it issues the token', async () => {
  await createProviders('android').google.authenticate();

  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('cancelling Google’s dialog resolves to null', async () => {
  googleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await createProviders('android').google.authenticate()).toBeNull();
});
