import { getServices } from '@/services/registry';

import type { Answer } from './generated/endpoints.schemas';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const HEARTBEAT_INTERVAL_MS = 20_000;

type ServerMessage =
  | { type: 'subscribed' | 'pong' | 'error' }
  | { type: 'answer.created'; answer: Answer };

interface ThreadSubscription {
  postId: string;
  token: string | null;
  /** Called on every connection. The server does not replay answers created before it. */
  onSubscribed: () => void;
  onAnswer: (answer: Answer) => void;
}

/** Keeps a thread subscription alive across disconnections. Returns the function that ends it. */
export function subscribeToThread(subscription: ThreadSubscription): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: () => void;

  function connectSocket(): void {
    closeConnection = openConnection({
      ...subscription,
      onSubscribed: () => {
        failureCount = 0;
        subscription.onSubscribed();
      },
      onFailure: () => {
        reconnectTimer = setTimeout(connectSocket, getReconnectDelay(failureCount));
        failureCount += 1;
      },
    });
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    closeConnection();
  };
}

/** Exponential backoff. Jitter spreads the clients that a server restart dropped together. */
function getReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Opens one socket and returns the function that closes it. `onFailure` runs at most once. */
function openConnection({
  postId,
  token,
  onSubscribed,
  onAnswer,
  onFailure,
}: ThreadSubscription & { onFailure: () => void }): () => void {
  const { config, openSocket } = getServices();
  const socket = openSocket(`${config.apiUrl.replace(/^http/, 'ws')}/ws`, token);
  let isAwaitingReply = true;
  // A change of network can leave a socket open that will never receive anything again.
  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);

  function checkHeartbeat(): void {
    if (isAwaitingReply) return handleFailure();
    isAwaitingReply = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function handleOpen(): void {
    socket.send(JSON.stringify({ type: 'subscribe', postId }));
  }

  function handleMessage(event: MessageEvent<string>): void {
    isAwaitingReply = false;
    const message: ServerMessage = JSON.parse(event.data);
    if (message.type === 'subscribed') onSubscribed();
    else if (message.type === 'answer.created') onAnswer(message.answer);
    else if (message.type === 'error') handleFailure();
  }

  function handleFailure(): void {
    closeConnection();
    onFailure();
  }

  function closeConnection(): void {
    clearInterval(heartbeatTimer);
    socket.removeEventListener('open', handleOpen);
    socket.removeEventListener('message', handleMessage);
    socket.removeEventListener('close', handleFailure);
    socket.close();
  }

  socket.addEventListener('open', handleOpen);
  socket.addEventListener('message', handleMessage);
  socket.addEventListener('close', handleFailure);
  return closeConnection;
}
