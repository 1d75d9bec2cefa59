import { openSocket } from '@/services/socket';

const SOCKET_URL = 'wss://api.example.com/ws';

test.each([
  { token: 'session-token', headers: { Authorization: 'Bearer session-token' } },
  { token: null, headers: {} },
])('token $token gives the handshake the headers $headers', ({ token, headers }) => {
  const constructor = jest.fn();
  Object.assign(globalThis, { WebSocket: constructor });

  openSocket(SOCKET_URL, token);

  expect(constructor).toHaveBeenCalledWith(SOCKET_URL, undefined, { headers });
});
