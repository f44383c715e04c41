import type { Unsubscribe } from '../../../src/platform/adapters';

interface EventSource<Payload> {
  subscribe(listener: (payload: Payload) => void): Unsubscribe;
  emit(payload: Payload): void;
}

export function createEventSource<Payload>(): EventSource<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: payload => listeners.forEach(listener => listener(payload)),
  };
}
