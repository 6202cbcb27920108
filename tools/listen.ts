import { randomUUID } from 'node:crypto';
import { type ClientRequest, get } from 'node:http';
import { createParser } from 'eventsource-parser';
import type { Change } from '@bowls/domain/items';
import type { Notice } from '@bowls/domain/notices';
import type { Client } from './client';

/** Opens a member's event stream, and resolves once it has caught up. The arrays fill as events arrive. */
export async function listen(member: Client, lastEventId?: string) {
  const id = randomUUID();
  let request: ClientRequest;
  let onNotice: ((notice: Notice) => void) | undefined;
  const stream = {
    notices: [] as Notice[],
    changes: [] as Change[],
    /** The name of every event, in order. */
    events: [] as string[],
    lastEventId,
    ended: false,
    nextNotice: () => new Promise<Notice>((resolve) => (onNotice = resolve)),
    watch: (...topics: string[]) => member.put(`/events/${id}/topics`, { topics }),
    close: () => void request.destroy(),
  };

  await new Promise<void>((ready, fail) => {
    const parser = createParser({
      onEvent({ event, data, id: eventId }) {
        stream.lastEventId = eventId ?? stream.lastEventId;
        stream.events.push(event ?? '');
        if (event === 'ready') ready();
        if (event === 'notice') {
          const notice: Notice = JSON.parse(data);
          stream.notices.push(notice);
          onNotice?.(notice);
        }
        if (event === 'change') stream.changes.push(JSON.parse(data));
      },
    });
    const headers = { ...member.headers, ...(lastEventId && { 'last-event-id': lastEventId }) };
    request = get(`${member.url}/api/events?stream=${id}`, { headers, agent: false }, (response) => {
      response.setEncoding('utf8').on('data', parser.feed);
      response.on('close', () => {
        stream.ended = true;
        fail(new Error(`GET /events ended with status ${response.statusCode}`));
      });
    }).on('error', fail);
  });
  return stream;
}
