import { createElement } from 'react';
import { Pressable } from 'react-native';

export function createFakeIdentityProviders() {
  return {
    apple: {
      Button: ({ onPress }) =>
        createElement(Pressable, { role: 'button', 'aria-label': 'Continue with Apple', onPress }),
      authenticate: jest.fn(async () => ({
        credential: { idToken: 'apple-id-token', nonce: 'nonce' },
        fullName: 'Mei Lin',
      })),
    },
    google: {
      authenticate: jest.fn(async () => ({
        credential: { idToken: 'google-id-token' },
        fullName: 'Mei Lin',
      })),
    },
  };
}
