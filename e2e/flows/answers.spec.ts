import { createAnswer } from '../support/answers';
import { signInByCode } from '../support/signIn';
import { expect, openApp, test } from '../support/test';

const cityId = 'au-sydney';

async function sendAnswer(page, body) {
  await page.getByRole('textbox', { name: 'Write your answer' }).fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('a second client sees a new answer without refreshing', async ({ page, browser, server }) => {
  const post = await server.createPost({ cityId, category: 'help' });
  await openApp(page, `/posts/${post.id}`, { cityId });
  await expect(page.getByRole('heading', { name: 'No answers yet' })).toBeVisible();
  const authorPage = await browser.newPage();
  const login = await server.createLogin({ uiLanguage: 'en' });
  await openApp(authorPage, `/posts/${post.id}`, { cityId, login });

  await sendAnswer(authorPage, 'Try the clinic in Burwood.');

  await expect(page.getByRole('article')).toHaveText([/Try the clinic in Burwood/]);
  await expect(authorPage.getByRole('article')).toHaveText([/Try the clinic in Burwood/]);
  await authorPage.close();
});

test('an answer created while the socket was down appears on reconnection', async ({
  page,
  server,
}) => {
  let isSocketDown = true;
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isSocketDown ? socket.close() : socket.connectToServer()
  );
  const post = await server.createPost({ cityId, category: 'help' });
  await openApp(page, `/posts/${post.id}`, { cityId });
  await expect(page.getByRole('heading', { name: 'No answers yet' })).toBeVisible();
  await createAnswer(server, post, 'Ask for an interpreter.');

  isSocketDown = false;

  await expect(page.getByRole('article')).toHaveText([/Ask for an interpreter/]);
});

test('sending to a thread of several pages scrolls to the new answer', async ({ page, server }) => {
  const post = await server.createPost({ cityId, category: 'help' });
  const login = await server.createLogin({ uiLanguage: 'en' });
  for (let index = 1; index <= 45; index += 1) {
    await createAnswer(server, post, `Earlier answer ${index}`, login);
  }
  await openApp(page, `/posts/${post.id}`, { cityId, login });

  await sendAnswer(page, 'The newest answer');

  await expect(page.getByRole('article').filter({ hasText: 'The newest answer' })).toBeInViewport();
});

test("a guest's answer is sent once they sign in", async ({ page, server }) => {
  const post = await server.createPost({ cityId, category: 'help' });
  const { user } = await server.createLogin({ uiLanguage: 'en' });
  await openApp(page, `/posts/${post.id}`, { cityId });
  await sendAnswer(page, 'Typed before signing in');

  await signInByCode(page, server, user.email);

  await expect(page.getByRole('article')).toHaveText([/Typed before signing in/]);
});

test('an unsent answer survives a restart', async ({ page, server }) => {
  const post = await server.createPost({ cityId, category: 'help' });
  await openApp(page, `/posts/${post.id}`, { cityId });
  await page.getByRole('textbox').fill('Half an answer');

  await page.reload();

  await expect(page.getByRole('textbox')).toHaveValue('Half an answer');
});

test('an author deletes their answer', async ({ page, server }) => {
  const post = await server.createPost({ cityId, category: 'help' });
  const login = await server.createLogin({ uiLanguage: 'en' });
  await createAnswer(server, post, 'Sent by mistake', login);
  await createAnswer(server, post, 'Ask for an interpreter.');
  await openApp(page, `/posts/${post.id}`, { cityId, login });

  await page.getByRole('button', { name: 'Delete your answer' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('article')).toHaveText([/Ask for an interpreter/]);
});
