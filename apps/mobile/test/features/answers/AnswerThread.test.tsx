import { focusManager, onlineManager } from '@tanstack/react-query';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { emitSocketMessage, getSockets } from '@test/support/sockets';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getServices } from '@/services/registry';

import {
  buildAnswer,
  getAnswerBodies,
  mockAnswers,
  renderThread,
  THREAD_URL,
} from './renderThread';

async function emitAnswers(...indexes) {
  await act(() => {
    for (const index of indexes) {
      emitSocketMessage({ type: 'answer.created', answer: buildAnswer(index) });
    }
  });
}

async function renderFirstAnswer(postFields = {}) {
  mockAnswers([buildAnswer(1)]);
  const view = await renderThread(postFields);
  await screen.findByText('Answer 1');
  return view;
}

function countReadRequests() {
  return getRequests('post', `${THREAD_URL}/read`).length;
}

test('the socket gets the session token outside its URL', async () => {
  await renderFirstAnswer();

  expect(getServices().openSocket).toHaveBeenCalledWith(
    'wss://api.example.com/ws',
    'session-token'
  );
});

test('an announced answer that is already shown appears once', async () => {
  await renderFirstAnswer();

  await emitAnswers(1, 2, 2);

  await waitFor(() => expect(getAnswerBodies()).toEqual(['Answer 1', 'Answer 2']));
});

test('answers announced out of order appear oldest first', async () => {
  await renderFirstAnswer();

  await emitAnswers(3, 2);

  await waitFor(() => expect(getAnswerBodies()).toEqual(['Answer 1', 'Answer 2', 'Answer 3']));
});

test('an answer announced during a fetch survives the older response', async () => {
  let resolveResponse;
  mockApi.onGet(THREAD_URL).reply(() => new Promise((resolve) => (resolveResponse = resolve)));
  await renderThread();
  await emitAnswers(2);

  await act(() => resolveResponse([200, buildPage([buildAnswer(1)])]));

  await waitFor(() => expect(getAnswerBodies()).toEqual(['Answer 1', 'Answer 2']));
});

test('an announced answer does not precede pages that are not loaded', async () => {
  mockApi.onGet(THREAD_URL, { params: { page: 1 } }).reply(200, buildPage([buildAnswer(1)], 2));
  await renderThread();
  await screen.findByText('Answer 1');

  await emitAnswers(30);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(getAnswerBodies()).toEqual(['Answer 1']);
});

test('a confirmed subscription fetches the answers that were missed', async () => {
  await renderFirstAnswer();
  mockAnswers([buildAnswer(1), buildAnswer(2)]);

  await act(() => emitSocketMessage({ type: 'subscribed' }));

  expect(await screen.findByText('Answer 2')).toBeOnTheScreen();
});

test.each([
  { state: 'in the foreground', setState: (value) => focusManager.setFocused(value) },
  { state: 'online', setState: (value) => onlineManager.setOnline(value) },
])('a new socket replaces the old one once the app is $state again', async ({ setState }) => {
  await renderFirstAnswer();

  await act(() => setState(false));
  await act(() => setState(true));

  expect(getSockets().map((socket) => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test("only the asker's answers carry the asker mark", async () => {
  mockAnswers([buildAnswer(1), buildAnswer(2, 'user-2')]);

  await renderThread();

  expect(await screen.findAllByText('Asker')).toHaveLength(1);
});

test('Translate opens the translator with the answer', async () => {
  await renderFirstAnswer();

  await fireEvent.press(screen.getByRole('button', { name: 'Translate' }));

  expect(await screen.findByDisplayValue('Answer 1')).toBeOnTheScreen();
});

test("another user's answer opens the report sheet", async () => {
  await renderFirstAnswer();

  await fireEvent.press(screen.getByRole('button', { name: 'Report or block Ana' }));

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});

test('an answer that arrives while the asker is reading is marked read', async () => {
  await renderFirstAnswer({ ownerId: 'user-1' });
  await waitFor(() => expect(countReadRequests()).toBe(1));

  await emitAnswers(2);

  await waitFor(() => expect(countReadRequests()).toBe(2));
});

test('a neighbour does not mark the thread read', async () => {
  await renderFirstAnswer();

  expect(countReadRequests()).toBe(0);
});

test('a closed question has no answer box', async () => {
  await renderFirstAnswer({ status: 'closed' });

  expect(screen.queryByLabelText('Write your answer')).not.toBeOnTheScreen();
});
