import type { ServerResponse } from 'node:http';
import type { PushMessage } from '@bowls/domain/notices';
import type { Caller } from '../context';

// A listener this far behind has stopped reading. It is dropped, and replays when it comes back.
const MAX_UNSENT_BYTES = 512 * 1024;

export const frameOf = ({ event, data }: PushMessage, id?: number) =>
  Buffer.from(`event: ${event}\n${id === undefined ? '' : `id: ${id}\n`}data: ${JSON.stringify(data)}\n\n`);

export const HEARTBEAT = Buffer.from(': still here\n\n');

/** One app's open connection. */
export class Stream {
  /** While false, notices are left to the catch-up that is reading them from the database. */
  live = false;
  /** The member's account changed while a catch-up was reading it. */
  outdated = false;

  constructor(
    readonly id: string | undefined,
    readonly caller: Caller,
    /** Every notice up to this id has been sent or was not for this member. */
    public cursor: number,
    private readonly response: ServerResponse,
  ) {}

  get open() {
    return !this.response.destroyed && !this.response.writableEnded;
  }

  send(frame: Buffer) {
    if (!this.open) return;
    if (this.response.writableLength > MAX_UNSENT_BYTES) this.response.destroy();
    else this.response.write(frame);
  }

  /** Resolves when what was sent has left, so that a long replay goes at the reader's pace. */
  flushed() {
    return new Promise((done) => this.response.write(HEARTBEAT, done));
  }

  end() {
    if (this.response.writableNeedDrain) this.response.destroy();
    else this.response.end();
  }
}
