import type { Server } from './server';

/** Answers `post` through the API, as `login` or else as a new user. */
export async function createAnswer(server: Server, post, body: string, login?) {
  return server.call('POST', `/posts/${post.id}/answers`, {
    login: login ?? (await server.createLogin()),
    data: { body },
  });
}
