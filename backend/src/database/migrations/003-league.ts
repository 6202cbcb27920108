import type { Kysely } from 'kysely';
import { createTable, references, required } from './columns';

export async function up(db: Kysely<unknown>) {
  await createTable(db, 'leagues', ['id'])
    .addColumn('id', 'text', references('items'))
    .addColumn('pointsWin', 'integer', required)
    .addColumn('pointsDraw', 'integer', required)
    .addColumn('scoring', 'text', required)
    .execute();

  await createTable(db, 'leagueTeams', ['leagueId', 'id'])
    .addColumn('leagueId', 'text', references('leagues'))
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('place', 'integer', required)
    .execute();

  // Points come in halves, which binary floating point holds exactly.
  await createTable(db, 'leagueAdjustments', ['leagueId', 'place'])
    .addColumn('leagueId', 'text', references('leagues'))
    .addColumn('place', 'integer', required)
    .addColumn('teamId', 'text', required)
    .addColumn('points', 'real', required)
    .addColumn('reason', 'text', required)
    .execute();

  await createTable(db, 'leagueFixtures', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('leagueId', 'text', references('leagues'))
    .addColumn('date', 'text', required)
    .addColumn('time', 'text')
    .addColumn('venue', 'text')
    .addColumn('homeId', 'text', required)
    .addColumn('awayId', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('concededBy', 'text')
    .addColumn('homeShots', 'integer')
    .addColumn('awayShots', 'integer')
    .addColumn('homePoints', 'real')
    .addColumn('awayPoints', 'real')
    .addColumn('movedFrom', 'text')
    .addColumn('version', 'integer', required)
    .execute();
  await db.schema
    .createIndex('leagueFixturesByLeague')
    .on('leagueFixtures')
    .columns(['leagueId', 'date', 'status'])
    .execute();
}
