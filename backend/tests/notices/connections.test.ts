import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HEARTBEAT_MS } from '../../src/push/hub';
import { scratchDatabase } from '../support/database';
import { announceMany, hear } from '../support/notices';
import { client, newClub, startServer } from '../support/server';

async function ownServer(settings) {
  const server = await startServer(settings);
  onTestFinished(server.close);
  return server;
}

/** A stream whose bytes nobody reads, with the server's end of it. */
async function unreadStream({ app, url }, member, headers) {
  const arriving = once(app.server, 'request');
  const request = get(`${url}/api/events`, { headers: { ...member.headers, ...headers }, agent: false });
  onTestFinished(() => void request.on('error', () => {}).destroy());
  const [[response], [{ socket }]] = await Promise.all([once(request, 'response'), arriving]);
  return { response, socket };
}

function fakeHeartbeats() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  return () => vi.advanceTimersByTime(HEARTBEAT_MS);
}

const LONG = { body: '🏆'.repeat(600) };

test('a listener that stops reading is dropped before it holds much memory, and others carry on', async () => {
  const server = await ownServer();
  const { bowler, club } = await newClub(server.url);
  const { socket } = await unreadStream(server, bowler);
  const reading = await hear(bowler);
  let sent = 0;
  while (!socket.destroyed && sent < 20_000) {
    expect(socket.writableLength).toBeLessThan(600_000);
    await announceMany(server.context, club, 100, LONG);
    await expect.poll(() => reading.notices.length).toBe((sent += 100));
  }
  expect(socket.destroyed).toBe(true);
  expect(reading.ended).toBe(false);
});

test('a quiet stream gets heartbeats, and one that is not taking them is dropped', async () => {
  const beat = fakeHeartbeats();
  const server = await ownServer();
  const { bowler, club } = await newClub(server.url);
  const quiet = await unreadStream(server, (await newClub(server.url)).bowler);
  const stalled = await unreadStream(server, bowler);
  for (let sent = 0; stalled.socket.writableLength === 0 && sent < 20_000; sent += 50) {
    await announceMany(server.context, club, 50, LONG);
    await bowler.get('/me');
  }

  let text = '';
  quiet.response.on('data', (chunk) => (text += chunk));
  for (const beats of [1, 2, 3]) {
    beat();
    await vi.waitUntil(() => text.split(': still here').length > beats, { timeout: 10_000 });
  }
  expect(stalled.socket.destroyed).toBe(true);
  expect(quiet.socket.destroyed).toBe(false);
});

test('one member cannot hold more than twenty streams: the oldest gives way', async () => {
  const { url } = await ownServer({ RATE_LIMITS: 'on' });
  const { bowler } = await newClub(url);
  const streams = [];
  while (streams.length < 21) streams.push(await hear(bowler));
  await expect.poll(() => streams.map(({ ended }) => ended)).toEqual([true, ...Array(20).fill(false)]);
});

test('a stream resumes across a restart, with what was saved before and after it', async () => {
  const database = await scratchDatabase();
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'bowls-'));
  onTestFinished(() => database.drop().then(() => rmSync(DATA_DIR, { recursive: true })));
  const first = await startServer({ DATA_DIR, DATABASE_URL: database.url });
  const { bowler, club } = await newClub(first.url);
  const [stream, gone] = [await hear(bowler), await hear(bowler)];
  gone.close();
  await announceMany(first.context, club, 1, { body: 'before' });
  await expect.poll(() => stream.notices).toHaveLength(1);
  await first.close();
  await expect.poll(() => stream.ended).toBe(true);

  const second = await ownServer({ DATA_DIR, DATABASE_URL: database.url });
  await announceMany(second.context, club, 1, { body: 'after' });
  const resume = async ({ lastEventId }) =>
    (await hear(client(second.url, bowler.token), lastEventId)).notices;
  expect(await resume(stream)).toMatchObject([{ body: 'after' }]);
  expect(await resume(gone)).toMatchObject([{ body: 'before' }, { body: 'after' }]);
});
