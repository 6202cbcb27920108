import { sql } from 'kysely';
import pg from 'pg';
import type { Signal, SignalBus, SignalListener } from './signals';

const CHANNEL = 'bowls_signals';
const MAX_PAYLOAD_BYTES = 7900;
const RETRY_MS = 500;

/** A patch too large for NOTIFY is left out, and open screens fetch the item instead. */
function payloadOf(signal: Signal) {
  const whole = JSON.stringify(signal);
  if (signal.type !== 'change' || Buffer.byteLength(whole) <= MAX_PAYLOAD_BYTES) return whole;
  return JSON.stringify({ ...signal, change: { ...signal.change, patch: undefined } });
}

/** NOTIFY is part of the transaction, so every process, the writer included, hears in commit order. */
export function postgresBus(connectionString: string): SignalBus {
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let connected = false;
  let closed = false;

  async function connect(listener: SignalListener) {
    client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 5000 });
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => listener.onSignal(JSON.parse(payload) as Signal));
    client.once('end', () => {
      connected = false;
      listener.onGap();
      if (!closed) retry = setTimeout(() => connect(listener).catch(() => client?.end()), RETRY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    connected = true;
  }

  return {
    get connected() {
      return connected;
    },
    async beforeCommit(db, signals) {
      if (signals.length === 0) return;
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${signals.map(payloadOf)}::text[]) as payload`.execute(
        db,
      );
    },
    afterCommit() {},
    listen: connect,
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
