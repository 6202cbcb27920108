import type { PushMessage } from '@bowls/domain/notices';

/**
 * How the app hears from the server. Notices come for whatever the member follows or listens to;
 * changes come only for the topics subscribed to here.
 */
export interface PushChannel {
  /** Starts receiving. Returns a function that stops. */
  register(): () => void;
  /** Counted: a topic stays until each subscriber has left. */
  subscribe(topic: string): void;
  unsubscribe(topic: string): void;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** The in-process channel. Tests drive it by hand, and the stream feeds one. */
export function emitterChannel(onTopicsChange?: () => void) {
  const handlers = new Set<(message: PushMessage) => void>();
  const subscribers = new Map<string, number>();

  function count(topic: string, step: number) {
    const before = subscribers.size;
    const next = (subscribers.get(topic) ?? 0) + step;
    if (next > 0) subscribers.set(topic, next);
    else subscribers.delete(topic);
    if (subscribers.size !== before) onTopicsChange?.();
  }

  const channel: PushChannel = {
    register: () => () => {},
    subscribe: (topic) => count(topic, 1),
    unsubscribe: (topic) => count(topic, -1),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return {
    ...channel,
    topics: () => [...subscribers.keys()],
    emit: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
  };
}
