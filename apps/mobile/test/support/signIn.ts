import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from './mockApi';

/** Makes every sign-in method succeed as `account`, with the token `new-token`. */
export function mockSignIn(account) {
  mockApi.onPost('/auth/code').reply(204);
  for (const url of ['/auth/code/verify', '/auth/apple', '/auth/google']) {
    mockApi.onPost(url).reply(200, { token: 'new-token', user: account, isNewUser: false });
  }
  mockApi.onGet('/account').reply(200, account);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
