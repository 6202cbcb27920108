import { createContext, use, useEffect } from 'react';
import type { PushMessage } from '@bowls/domain/notices';
import { type PushChannel, emitterChannel } from '@/services/push/channel';

export const PushContext = createContext<PushChannel>(emitterChannel());

export function usePushMessages(handler: (message: PushMessage) => void) {
  const channel = use(PushContext);
  useEffect(() => channel.onMessage(handler), [channel, handler]);
}

/** Hears a topic's changes for as long as the component is mounted. */
export function useTopic(topic: string | undefined) {
  const channel = use(PushContext);
  useEffect(() => {
    if (!topic) return;
    channel.subscribe(topic);
    return () => channel.unsubscribe(topic);
  }, [channel, topic]);
}
