import { expect, openApp, test } from '../support/test';
import { recordTurn, waitForSpeech } from '../support/voice';

const cityId = 'au-melbourne';
const consent = { acceptedVersion: 1 };

test.use({ permissions: ['microphone', 'clipboard-read', 'clipboard-write'] });

async function openTranslate(page, mode = 'Text') {
  await openApp(page, '/translate', { cityId, stores: { 'private.consent': consent } });
  await page.getByRole('radio', { name: mode }).click();
}

async function translateText(page, text) {
  await page.getByLabel('Text to translate').fill(text);
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
}

test('acceptance 7: text translates from Chinese to Spanish, and needs a connection', async ({
  page,
  context,
}) => {
  await openApp(page, '/', { cityId });
  await page.getByRole('button', { name: 'Translate' }).click();
  await page.getByRole('button', { name: 'Swap languages' }).click();
  await page.getByRole('button', { name: 'To: English' }).click();
  await page.getByRole('radio', { name: 'Spanish' }).click();

  await translateText(page, '我想开一个银行账户。');
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByText('Quiero abrir una cuenta bancaria.')).toBeVisible();

  await context.setOffline(true);
  await page.getByLabel('Text to translate').fill('谢谢');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Translate', exact: true })).toBeDisabled();
});

test('acceptance 8: speaking on side A shows the transcript and its translation', async ({
  page,
}) => {
  await openTranslate(page, 'Conversation');

  // The server refuses a clip that is undecodable or silent before it reaches the stand-in.
  await recordTurn(page, 'Tap to speak English');

  await expect(page.getByText('Are you allergic to any medicine?')).toBeVisible();
  await expect(page.getByText('您对什么药物过敏吗？')).toBeVisible();
});

test('Copy puts the translation on the clipboard', async ({ page }) => {
  await openTranslate(page);
  await translateText(page, 'I have diabetes');

  await page.getByRole('button', { name: 'Copy' }).click();

  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe('我有糖尿病。');
});

test('dictation adds to the typed text', async ({ page }) => {
  await openTranslate(page);
  await page.getByLabel('Text to translate').fill('Hello.');

  await page.getByRole('button', { name: 'Voice input' }).click();
  await waitForSpeech(page);
  await page.getByRole('button', { name: 'Finish recording' }).click();

  await expect(page.getByLabel('Text to translate')).toHaveValue(
    'Hello. [Sample] Are you allergic to any medicine?'
  );
});

test('a saved conversation opens after a restart', async ({ page }) => {
  await openTranslate(page, 'Conversation');
  await recordTurn(page, '点一下，说中文');
  await page.getByRole('button', { name: 'Save conversation' }).click();

  await page.reload();
  await page.getByRole('button', { name: 'Saved conversations' }).click();
  await page.getByRole('link', { name: 'I am allergic to penicillin.' }).click();

  await expect(page.getByText('我对青霉素过敏。')).toBeVisible();
});

test('a phrase opens in large text with no connection', async ({ page, context }) => {
  await openTranslate(page);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Use offline phrases' }).click();
  await page.getByRole('radio', { name: 'Pharmacy' }).click();
  await page.getByRole('button', { name: 'What are the side effects?' }).click();

  await expect(page).toHaveURL('/translate/large-text');
  await expect(page.getByText('有什么副作用？').last()).toBeVisible();
});

test('“Translate this post” translates the post into the UI language', async ({ page, server }) => {
  const title = '房间还在出租吗？';
  const post = await server.createPost({ cityId, category: 'help', title, body: '' });
  await openApp(page, `/posts/${post.id}`, { cityId, stores: { 'private.consent': consent } });

  await page.getByRole('button', { name: 'Translate this post' }).click();

  await expect(page.getByText('Is the room still available?')).toBeVisible();
  await expect(page).toHaveURL('/translate');
});
