import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { openApp } from './test';

export const ASSISTANT_URL = `${API_URL}/assistant`;

/** Opens `url` for a user who has consented to model processing. */
export function openAssistant(page: Page, { login, cityId, url = '/assistant' }) {
  return openApp(page, url, {
    login,
    cityId,
    stores: { 'private.consent': { acceptedVersion: 1 } },
  });
}

export async function submitMessage(page: Page, text: string, sendLabel = 'Send') {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: sendLabel, exact: true }).click();
}

/** Submits `text` and waits for the server's response. */
export async function sendMessage(page: Page, text: string, sendLabel?: string) {
  await Promise.all([page.waitForResponse(ASSISTANT_URL), submitMessage(page, text, sendLabel)]);
}
