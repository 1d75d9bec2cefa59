import { randomUUID } from 'node:crypto';

import { createAnswer } from '../support/answers';
import { openModerationQueue, sendReports } from '../support/moderation';
import { signInByCode } from '../support/signIn';
import { expect, openApp, test } from '../support/test';

const cityId = 'fr-paris';

function createPost(server, fields = {}) {
  const title = `Post ${randomUUID().slice(0, 8)}`;
  return server.createPost({ cityId, category: 'rental', title, ...fields });
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getCard(page, post) {
  return page.getByRole('link', { name: post.title });
}

async function submitScamReport(page) {
  await page.getByRole('radio', { name: 'Scam' }).click();
  await getButton(page, 'Send report').click();
}

test('acceptance 10: a post disappears from lists after three users report it', async ({
  page,
  server,
}) => {
  const otherPost = await createPost(server);
  const post = await createPost(server);
  await sendReports(server, `/posts/${post.id}`, ['scam', 'spam']);
  await openApp(page, '/browse?category=rental', { cityId, login: await server.createLogin() });

  await getCard(page, post).click();
  await getButton(page, 'More options').click();
  await submitScamReport(page);
  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getCard(page, otherPost)).toBeVisible();
  await expect(getCard(page, post)).toBeHidden();
});

test('a hidden post returns to the list when a moderator restores it', async ({
  page,
  context,
  server,
}) => {
  const otherPost = await createPost(server);
  const post = await createPost(server);
  await sendReports(server, `/posts/${post.id}`, ['scam', 'spam', 'other']);
  await openApp(page, '/', { cityId });
  await expect(getCard(page, otherPost)).toBeVisible();
  await expect(getCard(page, post)).toBeHidden();

  const adminPage = await context.newPage();
  await openModerationQueue(adminPage);
  await adminPage.getByRole('link', { name: post.title }).click();
  await getButton(adminPage, 'Restore post').click();
  await expect(adminPage.getByText('The reports are dismissed.')).toBeVisible();
  await adminPage.close();

  await getButton(page, 'Rentals').click();
  await expect(getCard(page, post)).toBeVisible();
});

test('an answer leaves the thread on its third report', async ({ page, server }) => {
  const post = await createPost(server, { category: 'help' });
  const answer = await createAnswer(server, post, 'Add me for cheap currency exchange');
  await sendReports(server, `/answers/${answer.id}`, ['scam', 'spam']);
  await openApp(page, `/posts/${post.id}`, { cityId, login: await server.createLogin() });

  await page.getByRole('button', { name: 'Report or block' }).click();
  await submitScamReport(page);

  await expect(page.getByText('No answers yet')).toBeVisible();
});

test('the report of a guest is sent after sign-in', async ({ page, server }) => {
  const post = await createPost(server);
  const { user } = await server.createLogin({ uiLanguage: 'en' });
  await openApp(page, `/posts/${post.id}`, { cityId });

  await getButton(page, 'More options').click();
  await submitScamReport(page);
  await signInByCode(page, server, user.email);

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});

test('blocking a poster hides all of their posts', async ({ page, server }) => {
  const otherPost = await createPost(server);
  const post = await createPost(server);
  const secondPost = await createPost(server, { ownerId: post.ownerId });
  await openApp(page, '/browse?category=rental', { cityId, login: await server.createLogin() });

  await getCard(page, post).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Block this poster').click();
  await getButton(page, 'Block').click();

  await expect(getCard(page, otherPost)).toBeVisible();
  await expect(getCard(page, post)).toBeHidden();
  await expect(getCard(page, secondPost)).toBeHidden();
});

test('blocking from an answer hides that person’s answers', async ({ page, server }) => {
  const post = await createPost(server, { category: 'help' });
  await createAnswer(
    server,
    post,
    'A rude answer',
    await server.createLogin({ displayName: 'Leo' })
  );
  await createAnswer(server, post, 'A kind answer');
  await openApp(page, `/posts/${post.id}`, { cityId, login: await server.createLogin() });

  await getButton(page, 'Report or block Leo').click();
  await getButton(page, 'Block this person').click();
  await getButton(page, 'Block').click();

  await expect(page.getByText('A rude answer')).toBeHidden();
  await expect(page.getByText('A kind answer')).toBeVisible();
});

test('unblocking in settings brings the posts back', async ({ page, server }) => {
  const post = await createPost(server);
  const login = await server.createLogin();
  await server.call('PUT', `/account/blocks/${post.ownerId}`, { login });
  await openApp(page, '/', { cityId, login });

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await getButton(page, 'Blocked people').click();
  await getButton(page, `Unblock ${post.owner.displayName}`).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getCard(page, post)).toBeVisible();
});

test('a post with scam keywords shows a warning and keeps its contacts', async ({
  page,
  server,
}) => {
  const post = await createPost(server, { body: '房東在國外，請先付定金。' });

  await openApp(page, `/posts/${post.id}`, { cityId });

  await expect(page.getByRole('alert')).toContainText('Don’t pay before you see it');
  await expect(getButton(page, 'Call')).toBeEnabled();
});

test('the privacy notice opens from sign-in before onboarding', async ({ page }) => {
  await openApp(page, '/sign-in', { cityId: null });

  await page.getByRole('link', { name: 'Privacy notice' }).click();

  await expect(page.getByRole('heading', { name: 'What we store' })).toBeVisible();
});
