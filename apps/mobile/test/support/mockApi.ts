import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/api/client';

/** Answers the app's HTTP requests. A request without a handler gets a bare 404. */
export const mockApi = new MockAdapter(httpClient);

export function buildPage(results, nextPage = null) {
  return { results, nextPage };
}

export function getRequests(method, url) {
  return mockApi.history[method].filter((request) => request.url === url);
}
