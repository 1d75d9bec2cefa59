import { expect, type Page } from '@playwright/test';

/** Waits until the running recording holds speech from Chromium's fake microphone. */
export async function waitForSpeech(page: Page) {
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[2-9]|[1-5])/);
}

/** Records one conversation turn with the microphone button labelled `label`. */
export async function recordTurn(page: Page, label: string) {
  await page.getByRole('button', { name: label }).click();
  await waitForSpeech(page);
  await page.getByRole('button', { name: /^(Tap to finish|说完再点一下)$/ }).click();
}
