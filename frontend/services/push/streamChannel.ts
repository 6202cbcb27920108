import { focusManager, onlineManager } from '@tanstack/react-query';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { MAX_WATCHED_TOPICS, type PushMessage } from '@bowls/domain/notices';
import { newId } from '@/lib/ids';
import { SERVER_URL } from '@/lib/server';
import { api } from '../api';
import { type PushChannel, emitterChannel } from './channel';

// The server sends a heartbeat every 20 seconds, so a longer silence is a dead connection.
const SILENCE_MS = 45_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** One connection to the server's event stream, resumed from the last notice whenever it drops. */
export function streamChannel(token: string): PushChannel {
  const emitter = emitterChannel(sendTopics);
  let lastEventId: string | undefined;
  let failures = 0;
  let open: { id: string; drop: () => void } | undefined;
  let sending = Promise.resolve();

  // One at a time, so that an older list cannot overtake a newer.
  function sendTopics() {
    sending = sending.then(async () => {
      const topics = emitter.topics().slice(-MAX_WATCHED_TOPICS);
      if (open) await api.put(`/events/${open.id}/topics`, { topics }).catch(open.drop);
    });
  }

  async function read(connection: AbortController) {
    const id = newId();
    const drop = () => connection.abort();
    let watchdog = setTimeout(drop, SILENCE_MS);
    const parser = createParser({
      onEvent({ event, data, id: eventId }) {
        lastEventId = eventId ?? lastEventId;
        if (event === 'ready') {
          open = { id, drop };
          failures = 0;
          sendTopics();
        }
        emitter.emit({ event, data: JSON.parse(data) } as PushMessage);
      },
    });
    try {
      const response = await fetch(`${SERVER_URL}/api/events?stream=${id}`, {
        headers: { Authorization: `Bearer ${token}`, ...(lastEventId && { 'Last-Event-ID': lastEventId }) },
        signal: connection.signal,
      });
      // An ordinary call then meets the 401 too, and signs the member out.
      if (response.status === 401) emitter.emit({ event: 'account', data: {} });
      if (!response.ok || !response.body) return;
      const reader = response.body.getReader();
      const decoder = new TextDecoder();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        clearTimeout(watchdog);
        watchdog = setTimeout(drop, SILENCE_MS);
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    } finally {
      clearTimeout(watchdog);
      if (open?.id === id) open = undefined;
      drop();
    }
  }

  function register() {
    let connection: AbortController | undefined;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;

    async function connect() {
      if (connection || stopped || !onlineManager.isOnline()) return;
      clearTimeout(retry);
      connection = new AbortController();
      await read(connection).catch(() => {});
      connection = undefined;
      // Random, so that a club's phones do not all come back in the same instant after a restart.
      const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + Math.random() / 2);
      if (!stopped) retry = setTimeout(connect, wait);
    }

    const listeners = [
      onlineManager.subscribe((online) => (online ? void connect() : connection?.abort())),
      focusManager.subscribe((focused) => focused && void connect()),
    ];
    void connect();
    return () => {
      stopped = true;
      clearTimeout(retry);
      connection?.abort();
      for (const unsubscribe of listeners) unsubscribe();
    };
  }

  return { ...emitter, register };
}
