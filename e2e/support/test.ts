import { type Page, test as base, expect } from '@playwright/test';

import { API_URL } from './environment';
import { Server } from './server';

// Chromium itself logs each refused or failed request, which tests provoke on purpose.
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

interface OpenAppOptions {
  /** Null starts as a new install. */
  cityId?: string | null;
  /** A result of `server.createLogin`. */
  login?: { token: string; user: { id: string } };
  /** The initial state of further persisted stores, by store name. */
  stores?: Record<string, object>;
}

/** Opens `url` on a phone that holds the given state. The language follows the browser's locale. */
export async function openApp(
  page: Page,
  url = '/',
  { cityId = 'us-new-york', login, stores }: OpenAppOptions = {}
) {
  const entries = [['dev.apiUrl', API_URL]];
  for (const [name, state] of Object.entries({ preferences: { cityId }, ...stores })) {
    entries.push([`store.${name}`, JSON.stringify({ state, version: 1 })]);
  }
  if (login)
    entries.push(['secure.session', JSON.stringify({ token: login.token, userId: login.user.id })]);

  await page.addInitScript((initialEntries) => {
    // Only the first load writes the state, so that a reload acts as a restart.
    if (localStorage.length > 0) return;
    for (const [key, value] of initialEntries) localStorage.setItem(key, value);
  }, entries);
  // Metro's sockets would reload the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto(url);
}

export const test = base.extend<{
  server: Server;
  expectsConsoleErrors: boolean;
  consoleCheck: void;
}>({
  expectsConsoleErrors: [false, { option: true }],
  server: ({ request }, provide) => provide(new Server(request)),
  consoleCheck: [
    async ({ page, expectsConsoleErrors }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !BROWSER_NETWORK_LOG.test(message.text())) problems.push(message.text());
      });
      await provide();
      if (!expectsConsoleErrors) expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
