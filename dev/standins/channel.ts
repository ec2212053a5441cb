import type { Unsubscribe } from '@tuckbox/core/ports';

export interface Channel<Message = void> {
  readonly send: (message: Message) => void;
  readonly listen: (listener: (message: Message) => void) => Unsubscribe;
}

export function createChannel<Message = void>(): Channel<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    send: (message) => [...listeners].forEach((listener) => listener(message)),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
