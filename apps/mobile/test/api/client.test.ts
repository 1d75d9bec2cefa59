import { mockApi } from '@test/support/mockApi';

import { configureClient } from '@/api/client';
import { getAccount } from '@/api/generated/endpoints';

let token;
const onUnreachable = jest.fn();

beforeEach(() => {
  token = 'old-token';
  configureClient({
    baseUrl: 'https://api.example.com',
    getToken: () => token,
    onTokenRejected: async () => (token = 'new-token'),
    onUnreachable,
  });
});

test('a request is repeated with the new token after a 401', async () => {
  mockApi.onGet('/account').replyOnce(401, { code: 'not_authenticated' });
  mockApi.onGet('/account').replyOnce(200, {});

  await getAccount();

  expect(mockApi.history.get.map((request) => request.headers.Authorization)).toEqual([
    'Bearer old-token',
    'Bearer new-token',
  ]);
});

test('a refusal carries its code and Retry-After', async () => {
  mockApi.onGet('/account').reply(429, { code: 'rate_limited' }, { 'retry-after': '42' });

  await expect(getAccount()).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds: 42 });
});

test("a proxy's error page reads as service_unavailable", async () => {
  mockApi.onGet('/account').reply(502, '<html>Bad Gateway</html>');

  await expect(getAccount()).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a network error starts a connectivity probe', async () => {
  mockApi.onGet('/account').networkError();

  await expect(getAccount()).rejects.toMatchObject({ code: 'offline' });
  expect(onUnreachable).toHaveBeenCalled();
});
