// PENDING
export function openSocket(url: string, _token: string | null): WebSocket {
  return new WebSocket(url);
}
