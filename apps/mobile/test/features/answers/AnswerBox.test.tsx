import { onlineManager } from '@tanstack/react-query';
import { getRequests, mockApi } from '@test/support/mockApi';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAnswer, mockAnswers, renderThread, THREAD_URL } from './renderThread';

function getAnswerInput() {
  return screen.getByLabelText('Write your answer');
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

async function sendAnswer(text) {
  await fireEvent.changeText(getAnswerInput(), text);
  await fireEvent.press(getSendButton());
}

function getIdempotencyKeys() {
  return getRequests('post', THREAD_URL).map((request) => request.headers['Idempotency-Key']);
}

/** Sends an answer that times out, and returns the Retry button. The next request succeeds. */
async function failFirstAttempt() {
  mockApi.onPost(THREAD_URL).timeoutOnce();
  mockApi.onPost(THREAD_URL).reply(201, buildAnswer(1));
  await renderThread();
  await sendAnswer('Try the clinic');
  return screen.findByRole('button', { name: 'Retry' });
}

beforeEach(() => mockAnswers([]));

test('a sent answer moves from the box to the thread', async () => {
  mockApi.onPost(THREAD_URL, { body: 'Answer 1' }).reply(201, buildAnswer(1));
  await renderThread();

  await sendAnswer(' Answer 1\n');

  expect(await screen.findByText('Answer 1')).toBeOnTheScreen();
  expect(getAnswerInput()).toHaveDisplayValue('');
});

test('a failed answer stays in the box', async () => {
  await failFirstAttempt();

  expect(getAnswerInput()).toHaveDisplayValue('Try the clinic');
});

test('Retry repeats the idempotency key', async () => {
  await fireEvent.press(await failFirstAttempt());
  await screen.findByText('Answer 1');

  const [firstKey] = getIdempotencyKeys();
  expect(getIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
});

test('text edited after a failure gets a new idempotency key', async () => {
  await failFirstAttempt();

  await sendAnswer('Try the hospital');
  await screen.findByText('Answer 1');

  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

test('text typed while an answer is being sent stays in the box', async () => {
  let resolveResponse;
  mockApi.onPost(THREAD_URL).reply(() => new Promise((resolve) => (resolveResponse = resolve)));
  await renderThread();
  await sendAnswer('先打电话。');
  await fireEvent.changeText(getAnswerInput(), '先打电话。还有');

  await act(() => resolveResponse([201, buildAnswer(1)]));

  await waitFor(() => expect(getAnswerInput()).toHaveDisplayValue('还有'));
});

test('a guest who declines to sign in keeps their text', async () => {
  await renderThread({ account: null });
  await sendAnswer('Try the clinic');

  await fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(getAnswerInput()).toHaveDisplayValue('Try the clinic');
});

test('1,000 emoji are within the limit', async () => {
  await renderThread();

  await fireEvent.changeText(getAnswerInput(), '👍'.repeat(1000));

  expect(screen.getByText('1000 / 1000')).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
});

test('an answer over the limit cannot be sent', async () => {
  await renderThread();

  await fireEvent.changeText(getAnswerInput(), '好'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent('Too long to send · 1001 / 1000');
  expect(getSendButton()).toBeDisabled();
});

test('an answer cannot be sent offline', async () => {
  await renderThread();
  await screen.findByText('No answers yet');
  await fireEvent.changeText(getAnswerInput(), 'Try the clinic');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});
