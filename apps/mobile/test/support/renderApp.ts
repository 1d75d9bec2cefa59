import path from 'node:path';

import { renderRouter } from 'expo-router/testing-library';

import { saveSession } from '@/features/auth/sessionStore';
import { updatePreferences } from '@/features/preferences/preferencesStore';

import { mockApi } from './mockApi';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../app');

/** Renders the whole app at `url`, after onboarding. With `account`, the user is signed in. */
export async function renderApp(
  url,
  { account = null, language = 'en', cityId = 'us-new-york' } = {}
) {
  updatePreferences({ language, cityId, appearance: 'system' });
  if (account) {
    await saveSession({ token: 'session-token', userId: account.id });
    mockApi.onGet('/account').reply(200, account);
  }
  const view = renderRouter(ROUTES_DIRECTORY, { initialUrl: url });
  await view;
  return { getPathname: () => view.getPathname() };
}
