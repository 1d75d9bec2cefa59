import { getServices } from '@/services/registry';

/** The fake sockets that the app has opened, oldest first. */
export function getSockets() {
  return jest.mocked(getServices().openSocket).mock.results.map((result) => result.value);
}

export function emitSocketEvent(type, properties = {}) {
  getSockets()
    .at(-1)
    .dispatchEvent(Object.assign(new Event(type), properties));
}

export function emitSocketMessage(message) {
  emitSocketEvent('message', { data: JSON.stringify(message) });
}
