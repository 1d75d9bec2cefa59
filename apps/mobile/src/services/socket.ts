/** React Native's constructor takes a third argument that the DOM typings omit. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> }
) => WebSocket;

/** Opens a WebSocket with `token` in its Bearer header. Without a token the socket is a guest's. */
export function openSocket(url: string, token: string | null): WebSocket {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return new NativeWebSocket(url, undefined, {
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}
