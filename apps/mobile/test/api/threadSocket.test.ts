import { emitSocketEvent, emitSocketMessage, getSockets } from '@test/support/sockets';

import { subscribeToThread } from '@/api/threadSocket';

function startSubscription() {
  return subscribeToThread({
    postId: 'post-1',
    token: null,
    onSubscribed: jest.fn(),
    onAnswer: jest.fn(),
  });
}

function measureReconnectDelay() {
  const startTime = jest.now();
  emitSocketEvent('close');
  jest.advanceTimersToNextTimer();
  return jest.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The largest jitter, so that each delay equals its upper bound.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(Math.random).mockRestore();
});

test('an opened socket subscribes to the post', () => {
  startSubscription();

  emitSocketEvent('open');

  expect(getSockets()[0].send).toHaveBeenCalledWith('{"type":"subscribe","postId":"post-1"}');
});

test('the reconnect delay doubles up to 30 s', () => {
  startSubscription();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a confirmed subscription resets the reconnect delay', () => {
  startSubscription();
  measureReconnectDelay();

  emitSocketMessage({ type: 'subscribed' });

  expect(measureReconnectDelay()).toBe(1000);
});

test('a refused subscription is retried on a new socket', () => {
  startSubscription();

  emitSocketMessage({ type: 'error', code: 'service_unavailable' });
  jest.advanceTimersByTime(1000);

  expect(getSockets()).toHaveLength(2);
});

test('a socket that does not answer a ping is replaced', () => {
  startSubscription();
  emitSocketMessage({ type: 'subscribed' });

  jest.advanceTimersByTime(41_000);

  expect(getSockets()).toHaveLength(2);
});

test('a socket that answers every ping stays open', () => {
  startSubscription();
  emitSocketMessage({ type: 'subscribed' });
  getSockets()[0].send.mockImplementation(() => emitSocketMessage({ type: 'pong' }));

  jest.advanceTimersByTime(300_000);

  expect(getSockets()).toHaveLength(1);
});

test('ending the subscription cancels a pending reconnection', () => {
  const unsubscribe = startSubscription();
  emitSocketEvent('close');

  unsubscribe();
  jest.advanceTimersByTime(300_000);

  expect(getSockets()).toHaveLength(1);
});
