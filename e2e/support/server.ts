import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import { API_URL } from './environment';

/** Arranges and inspects data on the real server. */
export class Server {
  constructor(private readonly request: APIRequestContext) {}

  /** Calls a route, as `login` if given, and expects success. */
  async call(method: string, route: string, { login, data }: { login?; data? } = {}) {
    const headers = login ? { Authorization: `Bearer ${login.token}` } : undefined;
    const response = await this.request.fetch(`${API_URL}${route}`, { method, headers, data });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  /** Returns `{token, user}` for a new user with the given model fields. */
  createLogin(fields = {}) {
    return this.call('POST', '/fixtures/users', {
      data: { email: `${randomUUID()}@example.com`, ...fields },
    });
  }

  /** Inserts a post with any model fields, bypassing quotas. It needs `category` and `cityId`. */
  createPost(fields) {
    const data = fields.ownerId
      ? fields
      : { ...fields, owner__email: `${randomUUID()}@example.com` };
    return this.call('POST', '/fixtures/posts', { data });
  }

  async readSignInCode(email: string) {
    const messages = await this.call('GET', `/fixtures/mail?to=${encodeURIComponent(email)}`);
    return messages.at(-1).body.match(/\d{6}/)[0];
  }
}
