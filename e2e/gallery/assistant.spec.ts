import type { Route } from '@playwright/test';

import { ASSISTANT_URL, openAssistant, sendMessage, submitMessage } from '../support/assistant';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';

const MESSAGES = {
  zh: {
    rooms: '找一千二以内的单间',
    noResults: '50 以内',
    revision: '改成950',
    incomplete: '出一个沙发',
    close: '沙发卖掉了',
    job: '屋仑中餐馆请熟手炒锅，周薪一千二，包吃住，周日休息，老板人好，做得久有奖金，有经验的师傅优先',
  },
  en: {
    rooms: 'Any rooms under 1200?',
    noResults: 'under 50',
    revision: 'make it 950',
    incomplete: 'Sell my sofa',
    close: 'The sofa is sold',
    job: 'Busy family restaurant in Oakland is hiring an experienced wok cook, 1200 a week, room and board, Sundays off, bonus after one year',
  },
  es: {
    rooms: 'Busco habitación por menos de 1200',
    noResults: 'menos de 50',
    revision: 'ponlo a 480',
    incomplete: 'Vendo sofá',
    close: 'Ya vendí el sofá',
    job: 'Se necesita cocinero con experiencia para restaurante en Oakland, 1.200 a la semana, con alojamiento, domingos libres, buen ambiente',
  },
};

test('welcome and search', async ({ page, server, t, capture, locale, context }) => {
  await openAssistant(page, { login: await server.createLogin(), cityId: 'us-new-york' });
  await expect(page.getByText(t('assistant.welcome.description'))).toBeVisible();
  await capture('assistant-welcome');

  await sendMessage(page, MESSAGES[locale].rooms, t('common.send'));
  await capture('assistant-results');

  await sendMessage(page, MESSAGES[locale].noResults, t('common.send'));
  await capture('assistant-no-results');

  await page.getByRole('button', { name: t('assistant.clear.action') }).click();
  await capture('assistant-clear');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('textbox').fill(MESSAGES[locale].job.repeat(50));
  await capture('assistant-too-long');

  await page.getByRole('textbox').fill(MESSAGES[locale].revision);
  await context.setOffline(true);
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await capture('assistant-offline');
});

test('drafts', async ({ page, server, t, capture, locale }) => {
  const login = await server.createLogin();
  await openAssistant(page, { login, cityId: 'us-san-francisco' });
  await sendMessage(page, MESSAGES[locale].incomplete, t('common.send'));
  await capture('assistant-draft-incomplete');

  await server.call('PATCH', '/account', { login, data: { defaultPhone: '+14155550142' } });
  await sendMessage(page, t('assistant.suggestions.rental'), t('common.send'));
  await sendMessage(page, MESSAGES[locale].revision, t('common.send'));
  await capture('assistant-draft');

  const publishButton = page
    .getByRole('button', { name: t('assistant.draft.publish'), exact: true })
    .first();
  await publishButton.click();
  await expect(page.getByText(t('assistant.draft.openPost'))).toBeVisible();
  await capture('assistant-draft-published');

  const contacts = {
    defaultWhatsapp: '+14155550143',
    defaultWechat: 'golden_dragon_oakland',
    defaultEmail: 'hiring.golden.dragon.oakland@example.com',
  };
  await server.call('PATCH', '/account', { login, data: contacts });
  await sendMessage(page, MESSAGES[locale].job, t('common.send'));
  await expect(page.getByText(t('editor.published'))).toBeHidden();
  await capture('assistant-draft-longest');

  await page.route(`${API_URL}/posts`, (route) =>
    route.fulfill({ status: 409, json: { code: 'active_post_limit' } })
  );
  await publishButton.click();
  await capture('assistant-draft-refused');
});

test('own posts', async ({ page, server, t, capture, locale }) => {
  const login = await server.createLogin();
  const fields = { cityId: 'us-san-francisco', district: 'Sunset', ownerId: login.user.id };
  const room = await server.createPost({ ...fields, category: 'rental' });
  await server.createPost({ ...fields, category: 'item', title: '灰色沙发 Grey sofa' });
  await openAssistant(page, { login, cityId: fields.cityId });
  await sendMessage(page, t('assistant.suggestions.ownPosts'), t('common.send'));
  await capture('assistant-own-posts');

  await sendMessage(page, MESSAGES[locale].close, t('common.send'));
  await capture('assistant-close');

  await server.call('DELETE', `/posts/${room.id}`, { login });
  await page.getByRole('button', { name: t('myPosts.close') }).click();
  await expect(page.getByText(t('assistant.postGone'))).toBeVisible();
  await expect(page.getByText(t('myPosts.closed'))).toBeHidden();
  await capture('assistant-closed-and-gone');
});

test('loading and failed cards', async ({ page, server, t, capture }) => {
  const login = await server.createLogin();
  const attachment = { intent: 'listMine', postIds: ['post-1', 'post-2'] };
  const messages = [
    { id: '1', role: 'assistant', text: t('home.tabs.my-posts'), createdAt: '', attachment },
  ];
  const firstRoute = new Promise<Route>(
    (resolve) => void page.route(`${API_URL}/posts/cards?*`, resolve)
  );
  const stores = { 'private.assistantConversation': { ownerId: login.user.id, messages } };
  await openApp(page, '/assistant', { login, stores });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('assistant-cards-loading');

  await (await firstRoute).fulfill({ status: 503 });
  await capture('assistant-cards-error');
});

test('pending and failed replies', async ({ page, server, t, capture, locale }) => {
  const firstRoute = new Promise<Route>((resolve) => void page.route(ASSISTANT_URL, resolve));
  await openAssistant(page, { login: await server.createLogin(), cityId: 'us-san-francisco' });
  await submitMessage(page, MESSAGES[locale].rooms, t('common.send'));
  await capture('assistant-thinking');

  await (await firstRoute).fulfill({ status: 503, json: { code: 'assistant_unavailable' } });
  await capture('assistant-unavailable');

  await page.route(ASSISTANT_URL, (route) =>
    route.fulfill({ status: 429, json: { code: 'assistant_daily_limit' } })
  );
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('errors.assistant_daily_limit'))).toBeVisible();
  await capture('assistant-daily-limit');
});
