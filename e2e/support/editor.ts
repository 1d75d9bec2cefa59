import path from 'node:path';

import type { Page } from '@playwright/test';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../../apps/server/dev/seed/photos');

/** Chooses a job in the sheet of the Post tab. */
export async function startJobPost(page: Page) {
  await page.getByRole('button', { name: 'Post', exact: true }).last().click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^A job/ })
    .click();
}

/** Picks seed photos by name through the editor's library button. */
export async function addPhotos(page: Page, names: string[], buttonName = 'Library') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (
    await fileChooser
  ).setFiles(names.map((name) => path.join(PHOTO_DIRECTORY, `${name}.jpg`)));
}

/** Fills in a restaurant job at 18 an hour, without a contact. */
export async function fillJob(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await page.getByRole('textbox', { name: 'Pay' }).fill('18');
}

export function pressSave(page: Page) {
  return page.getByRole('button', { name: 'Save', exact: true }).click();
}
