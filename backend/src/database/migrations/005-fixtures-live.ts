import type { Kysely } from 'kysely';
import { createTable, references, required } from './columns';

export async function up(db: Kysely<unknown>) {
  await createTable(db, 'fixtureLists', ['id'])
    .addColumn('id', 'text', references('items'))
    .addColumn('season', 'integer', required)
    .execute();

  await createTable(db, 'fixtureRows', ['listId', 'id'])
    .addColumn('listId', 'text', references('fixtureLists'))
    .addColumn('id', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('time', 'text')
    .addColumn('opponent', 'text', required)
    .addColumn('homeAway', 'text', required)
    .addColumn('venue', 'text')
    .addColumn('version', 'integer', required)
    .execute();
  await db.schema.createIndex('fixtureRowsByDate').on('fixtureRows').columns(['listId', 'date']).execute();

  await createTable(db, 'liveEvents', ['id'])
    .addColumn('id', 'text', references('items'))
    .addColumn('status', 'text', required)
    .execute();

  await createTable(db, 'liveGames', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('eventId', 'text', references('liveEvents'))
    .addColumn('position', 'integer', required)
    .addColumn('sideA', 'text', required)
    .addColumn('sideB', 'text', required)
    .execute();
  await db.schema.createIndex('liveGamesByEvent').on('liveGames').column('eventId').execute();

  await createTable(db, 'liveEnds', ['gameId', 'endNo'])
    .addColumn('gameId', 'text', references('liveGames'))
    .addColumn('endNo', 'integer', required)
    .addColumn('shotsA', 'integer', required)
    .addColumn('shotsB', 'integer', required)
    .addColumn('at', 'text', required)
    .execute();
}
