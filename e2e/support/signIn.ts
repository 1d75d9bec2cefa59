import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Server } from './server';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Submits `email` on the English sign-in screen, and returns the code that the server mails. */
export async function receiveCode(page: Page, server: Server, email: string) {
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await expect(sendButton).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await sendButton.click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  return server.readSignInCode(email);
}

export async function signInByCode(page: Page, server: Server, email: string) {
  await page.getByLabel('6-digit code').fill(await receiveCode(page, server, email));
}
