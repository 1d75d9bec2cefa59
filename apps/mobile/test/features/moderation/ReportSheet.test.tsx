import { onlineManager } from '@tanstack/react-query';
import { buildAccount, buildPost } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const REPORT_URL = '/posts/post-1/report';
const BLOCK_URL = '/account/blocks/user-2';

async function selectReason(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

async function openReportSheet(account = buildAccount()) {
  const post = buildPost();
  mockApi.onGet('/posts/post-1').reply(200, post);
  const app = await renderApp('/posts/post-1', { account });
  await screen.findByText(post.body);
  await pressButton('More options');
  return app;
}

test('Send report is disabled until a reason is selected', async () => {
  await openReportSheet();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('the selected reason is sent', async () => {
  mockApi.onPost(REPORT_URL).reply(204);
  await openReportSheet();

  await selectReason('Spam');
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(JSON.parse(getRequests('post', REPORT_URL)[0].data)).toEqual({ reason: 'spam' });
});

test('a refusal shows its reason in the sheet', async () => {
  mockApi.onPost(REPORT_URL).reply(409, { code: 'already_reported' });
  await openReportSheet();

  await selectReason('Scam');
  await pressButton('Send report');

  expect(await screen.findByText(/You already reported this/)).toBeOnTheScreen();
});

test('a guest is asked to sign in before anything is sent', async () => {
  const app = await openReportSheet(null);

  await selectReason('Scam');
  await pressButton('Send report');

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(getRequests('post', REPORT_URL)).toEqual([]);
});

test('sending is disabled while offline', async () => {
  await openReportSheet();
  await selectReason('Scam');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('cancelling a block returns to the reasons and sends nothing', async () => {
  await openReportSheet();

  await pressButton('Block this poster');
  await pressButton('Cancel');

  expect(screen.getByRole('radio', { name: 'Scam' })).toBeOnTheScreen();
  expect(getRequests('put', BLOCK_URL)).toEqual([]);
});

test.each([
  ['accepted', 204, undefined],
  ['refused', 409, { code: 'already_reported' }],
])('Report and block still blocks when the report is %s', async (_outcome, status, body) => {
  mockApi.onPost(REPORT_URL).reply(status, body);
  mockApi.onPut(BLOCK_URL).reply(204);
  await openReportSheet();

  await selectReason('Scam');
  await pressButton('Block this poster');
  await pressButton('Report and block');

  await screen.findByText('陈老板 is blocked');
  expect(getRequests('post', REPORT_URL)).toHaveLength(1);
});

test('a failed block keeps the sheet open with its error', async () => {
  mockApi.onPut(BLOCK_URL).reply(503);
  await openReportSheet();

  await pressButton('Block this poster');
  await pressButton('Block');

  expect(await screen.findByText(/Qiaolin is unavailable/)).toBeOnTheScreen();
});
