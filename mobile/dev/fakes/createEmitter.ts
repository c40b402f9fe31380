import type { Unsubscribe } from '../../src/gateways/network';

export function createEmitter<Event = void>() {
  const handlers = new Set<(event: Event) => void>();
  return {
    subscribe: (handler: (event: Event) => void): Unsubscribe => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (event: Event): void => [...handlers].forEach((handler) => handler(event)),
  };
}
