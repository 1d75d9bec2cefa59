import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';
import type { Server } from './server';

const LOGINS_PATH = path.resolve(__dirname, '../../apps/server/dev/logins.py');

function readLoginConstant(name: string) {
  return readFileSync(LOGINS_PATH, 'utf8').match(`${name} = "(.+?)"`)[1];
}

/** Signs in to the admin site as the seed's moderator. */
export async function openModerationQueue(page: Page) {
  await page.goto(`${API_URL}/admin/moderation/case/`);
  await page.getByLabel('Email').fill(readLoginConstant('MODERATOR_EMAIL'));
  await page.getByLabel('Password').fill(readLoginConstant('MODERATOR_PASSWORD'));
  await page.getByRole('button', { name: 'Log in' }).click();
  await expect(page.getByRole('heading', { name: 'Moderation queue' })).toBeVisible();
}

/** Reports the content at `route` once per reason, each time as a new user. */
export async function sendReports(server: Server, route: string, reasons: string[]) {
  for (const [index, reason] of reasons.entries()) {
    const login = await server.createLogin({ displayName: `Reporter ${index + 1}` });
    await server.call('POST', `${route}/report`, { login, data: { reason } });
  }
}
