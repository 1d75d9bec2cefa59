import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';
import { recordTurn, waitForSpeech } from '../support/voice';

const TEXT_URL = `${API_URL}/translate/text`;
const SPEECH_URL = `${API_URL}/translate/speech`;
const SPEAK_ENGLISH = 'Tap to speak English';
const SPEAK_CHINESE = '点一下，说中文';
const LONG_TRANSLATION =
  'Tome 2 comprimidos de 500 mg cada 8 horas, después de comer, durante 7 días. '.repeat(5);

const refuseRequest = (route) =>
  route.fulfill({ status: 503, json: { code: 'translation_unavailable' } });

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function openTranslate(page, server, { pair, acceptedVersion = 1 }) {
  await openApp(page, '/translate', {
    cityId: 'au-melbourne',
    // Guests share one rate limit.
    login: await server.createLogin(),
    stores: { 'private.consent': { acceptedVersion }, translatePreferences: { pair } },
  });
}

test.describe(() => {
  test.use({ permissions: ['microphone'] });

  test('text translation', async ({ page, server, t, capture }) => {
    await openTranslate(page, server, { pair: { from: 'zh', to: 'es' }, acceptedVersion: null });
    const input = page.getByLabel(t('translate.text.input'));
    await expect(input).toBeVisible();
    await capture('translate-text-empty');

    await clickButton(page, t('translate.to.current', { language: 'Español' }));
    await capture('translate-languages');
    await clickButton(page, t('common.close'));

    await input.fill('我想开一个银行账户。');
    await clickButton(page, t('translate.text.submit'));
    await capture('consent');
    await clickButton(page, t('consent.accept'));
    await expect(page.getByText('Quiero abrir una cuenta bancaria.')).toBeVisible();
    await capture('translate-text');

    await page.route(TEXT_URL, (route) => route.fulfill({ json: { text: LONG_TRANSLATION } }));
    await input.fill('每8小时吃2片，每片500毫克，饭后服用，连吃7天。'.repeat(5));
    await clickButton(page, t('translate.text.submit'));
    await capture('translate-text-long');
    await clickButton(page, t('translate.enlarge'));
    await capture('translate-large-text-long');
    await clickButton(page, t('common.close'));

    await input.fill('很长的文字。'.repeat(420));
    await capture('translate-text-limit');

    await page.route(TEXT_URL, refuseRequest);
    await input.fill('我胸口疼。');
    await clickButton(page, t('translate.text.submit'));
    await capture('translate-text-error');

    await page.route(TEXT_URL, () => {});
    await clickButton(page, t('common.retry'));
    await capture('translate-text-loading');
  });

  test('conversation', async ({ page, server, t, capture }) => {
    await openTranslate(page, server, { pair: { from: 'en', to: 'zh' } });
    await page.getByRole('radio', { name: t('translate.conversation.title') }).click();
    await capture('translate-conversation-empty');

    await recordTurn(page, SPEAK_ENGLISH);
    await recordTurn(page, SPEAK_CHINESE);
    await expect(page.getByText('I am allergic to penicillin.')).toBeVisible();
    await capture('translate-conversation');

    await clickButton(page, t('translate.conversation.faceToFace'));
    await capture('translate-face-to-face');
    await page.route(SPEECH_URL, refuseRequest);
    await recordTurn(page, SPEAK_ENGLISH);
    await capture('translate-face-to-face-error');
    await clickButton(page, SPEAK_CHINESE);
    await waitForSpeech(page);
    await capture('translate-face-to-face-recording');
    await clickButton(page, t('common.close'));

    await page.route(SPEECH_URL, () => {});
    await recordTurn(page, SPEAK_CHINESE);
    await clickButton(page, SPEAK_ENGLISH);
    await expect(page.getByText(t('voice.slow'))).toBeVisible();
    await expect(page.getByRole('timer')).toBeInViewport();
    await capture('translate-conversation-recording');
  });

  test('saved conversations', async ({ page, server, t, capture }) => {
    await openTranslate(page, server, { pair: { from: 'en', to: 'zh' } });
    await page.getByRole('radio', { name: t('translate.conversation.title') }).click();
    await recordTurn(page, SPEAK_ENGLISH);
    await clickButton(page, t('translate.conversation.save'));
    await clickButton(page, t('common.clear'));
    await expect(page.getByRole('status')).toBeHidden();
    await capture('translate-conversation-clear');
    await clickButton(page, t('common.cancel'));

    await clickButton(page, t('translate.saved.title'));
    await capture('translate-saved-list');
    await page.getByRole('link').click();
    await capture('translate-saved');
    await clickButton(page, t('translate.saved.delete.label'));
    await capture('translate-saved-delete');
    await clickButton(page, t('common.delete'));
    await capture('translate-saved-empty');
  });

  test('dictation, phrases and offline', async ({ page, context, server, t, capture }) => {
    await page.route(SPEECH_URL, refuseRequest);
    await openTranslate(page, server, { pair: { from: 'zh', to: 'es' } });
    await clickButton(page, t('voice.dictate'));
    await waitForSpeech(page);
    await capture('dictation-recording');
    await clickButton(page, t('voice.finish'));
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('dictation-error');
    await clickButton(page, t('voice.discard'));

    await page.getByRole('radio', { name: t('translate.phrases.title') }).click();
    await capture('translate-phrases');
    await page.getByRole('button', { name: '您对什么药物过敏吗？' }).click();
    await capture('translate-large-text');
    await clickButton(page, t('common.close'));

    await context.setOffline(true);
    await page.getByRole('radio', { name: t('translate.text.title') }).click();
    await expect(page.getByText(t('errors.offline'))).toBeVisible();
    await capture('translate-text-offline');
    await page.getByRole('radio', { name: t('translate.conversation.title') }).click();
    await capture('translate-conversation-offline');
  });
});

test('denied microphone', async ({ page, context, server, t, capture }) => {
  await context.grantPermissions([]);
  await openTranslate(page, server, { pair: { from: 'zh-Hant', to: 'pt' } });
  await clickButton(page, t('voice.dictate'));
  await expect(page.getByText(t('voice.denied.title'))).toBeVisible();
  await capture('dictation-denied');

  await page.getByRole('radio', { name: t('translate.conversation.title') }).click();
  await capture('translate-conversation-denied');
});
