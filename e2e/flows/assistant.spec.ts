import { ASSISTANT_URL, openAssistant, sendMessage, submitMessage } from '../support/assistant';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/test';

const cityId = 'us-san-francisco';
const ROOM_MESSAGE = 'post a room for rent, 900 a month, shared';

async function openAsNewUser(page, server, userFields: object = { defaultPhone: '+14155550142' }) {
  const login = await server.createLogin(userFields);
  await openAssistant(page, { login, cityId });
  return login;
}

async function listOwnPosts(server, login) {
  return (await server.call('GET', '/account/posts', { login })).results;
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance 6: a draft is published only by the Publish tap', async ({ page, server }) => {
  const login = await openAsNewUser(page, server);

  await sendMessage(page, ROOM_MESSAGE);

  await expect(page.getByText('Shared', { exact: true })).toBeVisible();
  await expect(page.getByText('$900 /month')).toBeVisible();
  expect(await listOwnPosts(server, login)).toEqual([]);

  await getButton(page, 'Publish').click();

  await expect(page.getByRole('link', { name: 'Published' })).toBeVisible();
  expect(await listOwnPosts(server, login)).toMatchObject([
    { rentalType: 'shared', rent: 900, rentUnit: 'month' },
  ]);
});

test('a published draft is a link to its post after a restart', async ({ page, server }) => {
  await openAsNewUser(page, server);
  await sendMessage(page, ROOM_MESSAGE);
  await getButton(page, 'Publish').click();
  const link = page.getByRole('link', { name: 'Published' });
  await link.waitFor();

  await page.reload();

  await link.waitFor();
  await expect(getButton(page, 'Publish')).toBeHidden();
  await link.click();
  await expect(page).toHaveURL(/\/posts\//);
});

test('a lost response and a restart do not publish a draft twice', async ({ page, server }) => {
  const login = await openAsNewUser(page, server);
  await sendMessage(page, ROOM_MESSAGE);
  await page.route(
    `${API_URL}/posts`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await getButton(page, 'Publish').click();
  await page.getByRole('alert').waitFor();
  await page.reload();

  await getButton(page, 'Publish').click();

  await page.getByRole('link', { name: 'Published' }).waitFor();
  expect(await listOwnPosts(server, login)).toHaveLength(1);
});

test('a follow-up replaces the draft', async ({ page, server }) => {
  await openAsNewUser(page, server);
  await sendMessage(page, ROOM_MESSAGE);

  await sendMessage(page, 'make it 950');

  await expect(page.getByText('$950 /month')).toBeVisible();
  await expect(getButton(page, 'Publish')).toHaveCount(1);
});

test('a draft without a contact is completed in the editor', async ({ page, server }) => {
  await openAsNewUser(page, server, {});
  await sendMessage(page, ROOM_MESSAGE);

  await getButton(page, 'Publish').click();
  const phoneField = page.getByRole('textbox', { name: 'Phone', exact: true });
  await expect(phoneField).toBeInViewport();
  await phoneField.fill('415 555 0142');
  await getButton(page, 'Save').click();
  await page.waitForURL(/\/posts\//);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('link', { name: 'Published' })).toContainText('$900 /month');
});

test('a follow-up narrows a search, and See all keeps its filters', async ({ page, server }) => {
  const room = { cityId: 'gb-london', category: 'rental', district: 'Stratford', rent: 800 };
  await server.createPost({ ...room, title: 'Affordable room' });
  await server.createPost({ ...room, title: 'Expensive room', rent: 1400 });
  await server.createPost({ ...room, title: 'Distant room', district: 'Sutton' });
  await openAssistant(page, { login: await server.createLogin(), cityId: 'gb-london' });
  await sendMessage(page, 'Find a room under 1,000');
  await expect(page.getByRole('link')).toHaveText([/Distant room/, /Affordable room/]);

  await sendMessage(page, 'only Stratford');
  await expect(getButton(page, 'See all')).toHaveCount(2);
  // The inverted list has its newest message first.
  await getButton(page, 'See all').first().click();

  await expect(page.getByRole('heading', { name: 'Rentals' })).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([/Affordable room/]);
});

test('a suggestion lists the user’s posts and leads to My posts', async ({ page, server }) => {
  const login = await openAsNewUser(page, server);
  await server.createPost({ cityId, category: 'item', title: 'Grey sofa', ownerId: login.user.id });

  await getButton(page, 'Show my posts').click();

  await expect(page.getByRole('link')).toHaveText([/Grey sofa/]);
  await getButton(page, 'See all in My posts').click();
  await expect(page).toHaveURL(/\/my-posts$/);
});

test('a post is closed only by the confirm tap', async ({ page, server }) => {
  const login = await openAsNewUser(page, server);
  await server.createPost({ cityId, category: 'item', title: 'Grey sofa', ownerId: login.user.id });
  await sendMessage(page, 'The sofa is sold');
  expect(await listOwnPosts(server, login)).toHaveLength(1);

  await getButton(page, 'Mark closed').click();

  await expect(page.getByRole('link', { name: 'Grey sofa' })).toContainText('Closed');
  expect(await listOwnPosts(server, login)).toEqual([]);
});

test('a failed message can be retried after a restart', async ({ page, server }) => {
  await openAsNewUser(page, server);
  await page.route(ASSISTANT_URL, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await sendMessage(page, ROOM_MESSAGE);
  await expect(page.getByText('Assistant unavailable, try the filters')).toBeVisible();
  await page.reload();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('$900 /month')).toBeVisible();
  await expect(page.getByText(ROOM_MESSAGE)).toHaveCount(1);
});

test('sign-in and consent return to the typed message', async ({ page, server }) => {
  const { user } = await server.createLogin({ uiLanguage: 'en', cityId });
  await openApp(page, '/assistant', { cityId });

  await submitMessage(page, ROOM_MESSAGE);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await server.readSignInCode(user.email));
  await getButton(page, 'Agree and continue').click();

  await expect(page.getByText('$900 /month')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('the microphone on Home starts dictation', async ({ page, server, context }) => {
  await context.grantPermissions(['microphone']);
  await openAssistant(page, { login: await server.createLogin(), cityId, url: '/' });

  await getButton(page, 'Speak to the assistant').click();

  await expect(getButton(page, 'Discard recording')).toBeVisible();
});

test('a reply can be reported', async ({ page, server }) => {
  await openAsNewUser(page, server);
  await sendMessage(page, 'Hello');

  await getButton(page, 'Report this reply').click();
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});
