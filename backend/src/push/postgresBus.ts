import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../database/tables';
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

/** How many server processes are running on this database. */
export async function countListeners(db: Db) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and application_name = ${CHANNEL}
  `.execute(db);
  return rows.length;
}

/** NOTIFY is part of the transaction, so every process, the writer included, hears in commit order. */
export function postgresBus(connectionString: string, timeoutMs: number): SignalBus {
  let current: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let connected = false;
  let closed = false;

  async function connect(listener: SignalListener) {
    const client = new pg.Client({
      connectionString,
      application_name: CHANNEL,
      connectionTimeoutMillis: timeoutMs,
      query_timeout: timeoutMs,
    });
    current = client;
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => listener.onSignal(JSON.parse(payload) as Signal));
    client.once('end', () => {
      connected = false;
      clearTimeout(timer);
      listener.onGap();
      // A failed attempt ends too, and so leads to the next.
      if (!closed) timer = setTimeout(() => connect(listener).catch(() => {}), RETRY_MS);
    });
    await client.connect();
    await keepListening(client);
  }

  /** A connection that has died silently looks like a quiet one, so it is asked to listen again and again. */
  async function keepListening(client: pg.Client) {
    await client.query(`listen ${CHANNEL}`).catch(async (error: Error) => {
      await client.end();
      throw error;
    });
    connected = true;
    if (!closed) timer = setTimeout(() => keepListening(client).catch(() => {}), timeoutMs);
  }

  return {
    get connected() {
      return connected;
    },
    async beforeCommit(db, signals) {
      if (signals.length === 0) return;
      const payloads = sql`unnest(${signals.map(payloadOf)}::text[])`;
      await sql`select pg_notify(${CHANNEL}, payload) from ${payloads} as payload`.execute(db);
    },
    afterCommit() {},
    listen: connect,
    async close() {
      closed = true;
      clearTimeout(timer);
      await current?.end();
    },
  };
}
