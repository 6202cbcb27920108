import { clubTopic, itemTopic } from '@bowls/domain/notices';
import type { Context } from '../context';
import { findSession } from '../database/accounts/sessions';
import { revisionsOf } from '../database/items/items';
import { type NoticeRow, lastNoticeId, noticesFor } from '../database/notices/notices';
import { hearingOf } from '../database/notices/subscriptions';
import { noticeOf } from '../services/notices/list';
import type { Signal, SignalListener } from './signals';
import { HEARTBEAT, type Stream, frameOf } from './stream';
import { TopicIndex } from './topicIndex';

const HEARTBEAT_MS = 20_000;
const REPLAY_PAGE = 200;

const noticeFrame = (row: NoticeRow) => frameOf({ event: 'notice', data: noticeOf(row, false) }, row.id);

/** Hands this process's open streams what the bus brings. Each frame is built once, however many listen. */
export class Hub implements SignalListener {
  private readonly streams = new Set<Stream>();
  private readonly byUser = new TopicIndex<Stream>();
  private readonly hearing = new TopicIndex<Stream>();
  private readonly watching = new TopicIndex<Stream>();
  private readonly heartbeat = setInterval(() => sendAll(this.streams, HEARTBEAT), HEARTBEAT_MS).unref();
  private lastHeard = 0;

  constructor(private readonly context: Context) {}

  async add(stream: Stream) {
    this.streams.add(stream);
    this.byUser.set(stream, [stream.caller.id]);
    await this.catchUp(stream);
    // The id gives an app that has heard nothing yet a place to resume from.
    stream.send(frameOf({ event: 'ready', data: {} }, stream.cursor));
  }

  remove(stream: Stream) {
    this.streams.delete(stream);
    for (const index of [this.byUser, this.hearing, this.watching]) index.set(stream, []);
  }

  onSignal(signal: Signal) {
    switch (signal.type) {
      case 'notice':
        return this.deliver(signal.notice);
      case 'change':
        return sendAll(
          this.watching.on(itemTopic(signal.change.id)),
          frameOf({ event: 'change', data: signal.change }),
        );
      case 'list': {
        const { clubId, list } = signal;
        return sendAll(
          this.watching.on(clubTopic(clubId)),
          frameOf({ event: 'list', data: { clubId, list } }),
        );
      }
      case 'account':
        return this.refresh(this.byUser.on(signal.userId));
      case 'audience':
        return this.refresh(this.hearing.on(signal.topic));
      case 'watch':
        for (const stream of this.byUser.on(signal.userId)) {
          if (stream.id === signal.streamId) this.watch(stream, signal.topics).catch(() => stream.end());
        }
    }
  }

  onGap() {
    for (const stream of this.streams) stream.end();
  }

  close() {
    clearInterval(this.heartbeat);
    this.onGap();
  }

  private deliver(notice: NoticeRow) {
    this.lastHeard = notice.id;
    const frame = noticeFrame(notice);
    for (const stream of this.hearing.on(notice.topic)) {
      if (!stream.live || notice.id <= stream.cursor || stream.caller.id === notice.authorId) continue;
      stream.cursor = notice.id;
      stream.send(frame);
    }
  }

  private refresh(streams: Iterable<Stream>) {
    for (const stream of streams) {
      stream.outdated = true;
      stream.send(frameOf({ event: 'account', data: {} }));
      if (!stream.live) continue;
      stream.cursor = Math.max(stream.cursor, this.lastHeard);
      void this.catchUp(stream);
    }
  }

  /** Reads from the database until nothing was saved meanwhile, so the switch to live leaves no gap. */
  private async catchUp(stream: Stream) {
    const { db, log } = this.context;
    stream.live = false;
    try {
      do {
        stream.outdated = false;
        if (!(await findSession(db, stream.caller.tokenHash))) return stream.end();
        const upTo = await lastNoticeId(db);
        const hearing = await hearingOf(db, stream.caller.id);
        while (stream.open && stream.cursor < upTo) {
          const range = { after: stream.cursor, upTo, order: 'asc', limit: REPLAY_PAGE } as const;
          const missed = await noticesFor(db, stream.caller.id, hearing, range);
          for (const notice of missed) stream.send(noticeFrame(notice));
          stream.cursor = missed[REPLAY_PAGE - 1]?.id ?? upTo;
          if (stream.cursor < upTo) await stream.flushed();
        }
        if (!stream.open) return;
        this.hearing.set(stream, [...hearing.keys()]);
      } while (stream.outdated || stream.cursor < this.lastHeard);
      stream.live = true;
    } catch (error) {
      log.warn(error, 'A stream could not catch up');
      stream.end();
    }
  }

  /** Each item's revision is sent at once, which shows the app anything saved since it fetched its copy. */
  private async watch(stream: Stream, topics: string[]) {
    this.watching.set(stream, topics);
    const ids = topics
      .filter((topic) => topic.startsWith(itemTopic('')))
      .map((topic) => topic.split(':')[1] ?? '');
    for (const data of await revisionsOf(this.context.db, ids))
      stream.send(frameOf({ event: 'change', data }));
  }
}

function sendAll(streams: Iterable<Stream>, frame: Buffer) {
  for (const stream of streams) stream.send(frame);
}
