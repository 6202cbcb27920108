import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../../src/database/migrate';
import { POSTGRES_URL } from '../support/database';
import { listen, startServer } from '../support/server';
import { WIN, clubWithDraw, playedIn } from './support/knockout';
import { SQLITE, contentsOf, scratchSite } from './support/site';

test('kill -9 during saves loses no acknowledged result, and leaves no winner without its result and notice', async () => {
  const server = await (await scratchSite()).serve();
  const { admin, bowler, path, ties } = await clubWithDraw(server.url, 256);
  const acknowledged = [];

  for (const savesBeforeKill of [1, 7, 19]) {
    const killAt = acknowledged.length + savesBeforeKill;
    let killed;
    async function keepSaving() {
      for (let tie = ties.pop(); tie; tie = ties.pop()) {
        await admin.put(`/ties/${tie.id}`, WIN);
        if (acknowledged.push(tie.id) === killAt) killed = server.stop('SIGKILL');
      }
    }
    await Promise.allSettled(Array.from({ length: 8 }, keepSaving));
    await killed;
    await server.start();
  }

  const competition = await bowler.get(path);
  const played = playedIn(competition);
  expect(played.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(played).toMatchObject(played.map(() => WIN));
  const through = competition.ties
    .filter(({ round }) => round === 2)
    .flatMap((tie) => [tie.sideAId, tie.sideBId]);
  expect(through.filter(Boolean).sort()).toEqual(played.map(({ winnerId }) => winnerId).sort());

  const stream = await listen(bowler, '0');
  stream.close();
  const announced = stream.notices.flatMap(({ body }) => /(Player \d+) beat/.exec(body)?.[1] ?? []);
  const labelOf = ({ winnerId }) => competition.entrants.find(({ id }) => id === winnerId).label;
  expect(announced.sort()).toEqual(played.map(labelOf).sort());
});

test('SIGTERM finishes the save in flight, ends streams and unused connections, and exits', async () => {
  const server = await (await scratchSite()).serve();
  const { admin, bowler, path, ties } = await clubWithDraw(server.url);
  const unused = connect(new URL(server.url).port, '127.0.0.1').resume();
  const stream = await listen(bowler);
  const saving = request(`${server.url}/api/ties/${ties[0].id}`, {
    method: 'PUT',
    agent: new Agent({ keepAlive: true }),
    headers: { ...admin.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(saving, 'continue');

  const stopped = server.stop();
  await expect.poll(() => [stream.ended, unused.closed]).toEqual([true, true]);
  process.kill(server.pid, 'SIGTERM');
  const [answer] = await once(saving.end(JSON.stringify(WIN)), 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
  await server.start();
  expect(playedIn(await bowler.get(path))).toHaveLength(1);
});

// Both make the notice, the last row that a save writes, the one that finds no room.
const DISKS = {
  sqlite: {
    fill: [
      'create table ballast (bytes blob)',
      'create trigger filled before insert on notices begin insert into ballast values (zeroblob(9000000)); end',
      'pragma max_page_count = 2000',
    ],
    free: 'pragma max_page_count = 1000000',
  },
  postgres: {
    fill: [
      'create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$',
      'create trigger filled before insert on notices execute function no_room()',
    ],
    free: 'drop trigger filled on notices',
  },
};

test('a full disk gives a clear 503, keeps no part of the save and tells nobody, until there is room', async () => {
  const { url, context, close } = await startServer({ LOG_LEVEL: 'silent' });
  onTestFinished(close);
  const { admin, bowler, path, ties } = await clubWithDraw(url);
  const stream = await listen(bowler);
  const disk = DISKS[POSTGRES_URL ? 'postgres' : 'sqlite'];
  for (const statement of disk.fill) await sql.raw(statement).execute(context.db);
  const before = await contentsOf(context.db);

  expect(await admin.send('PUT', `/ties/${ties[0].id}`, WIN)).toMatchObject({
    status: 503,
    body: { code: 'storage_full', message: expect.stringMatching(/disk is full, so that was not saved/) },
  });
  expect(await contentsOf(context.db)).toEqual(before);
  expect(playedIn(await bowler.get(path))).toEqual([]);

  await sql.raw(disk.free).execute(context.db);
  await admin.put(`/ties/${ties[0].id}`, { scoreA: 21, scoreB: 5 });
  await expect.poll(() => stream.notices.map(({ body }) => body)).toEqual([expect.stringMatching(/21\D5/)]);
});

test('a member last seen days ago can read while nothing can be written', async () => {
  let daysLater = 0;
  const { url, context, close } = await startServer(
    { DATABASE_URL: SQLITE, LOG_LEVEL: 'silent' },
    { now: () => new Date(Date.now() + daysLater * 86_400_000) },
  );
  onTestFinished(close);
  const { bowler, path } = await clubWithDraw(url);
  await sql`pragma query_only = on`.execute(context.db);
  daysLater = 3;
  expect((await bowler.send('GET', path)).status).toBe(200);
});

test("once SQLite's file has been deleted or replaced, saves are refused instead of vanishing", async () => {
  const site = await scratchSite(SQLITE);
  const { admin, ties } = await clubWithDraw((await site.serve({ DAILY_BACKUPS: '0' })).url);
  rmSync(site.env.DATA_DIR, { recursive: true });
  const save = () => admin.send('PUT', `/ties/${ties[0].id}`, WIN);
  const refused = { status: 503, body: { code: 'unavailable' } };
  expect(await save()).toMatchObject(refused);
  await site.query(migrate);
  expect(await save()).toMatchObject(refused);
});
