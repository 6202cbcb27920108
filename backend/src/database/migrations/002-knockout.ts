import type { Kysely } from 'kysely';
import { createTable, references, required } from './columns';

export async function up(db: Kysely<unknown>) {
  await createTable(db, 'competitions', ['id'])
    .addColumn('id', 'text', references('items'))
    .addColumn('format', 'text', required)
    .addColumn('notes', 'text', required)
    .addColumn('playBy', 'text', required)
    .addColumn('drawMode', 'text')
    .addColumn('drawOrder', 'text')
    .addColumn('drawnById', 'text')
    .addColumn('drawnAt', 'text')
    .addColumn('finalRound', 'integer', required)
    .execute();

  await createTable(db, 'entrants', ['competitionId', 'id'])
    .addColumn('competitionId', 'text', references('competitions'))
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('label', 'text', required)
    .addColumn('withdrawnIn', 'integer')
    .execute();

  await createTable(db, 'ties', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('competitionId', 'text', references('competitions'))
    .addColumn('round', 'integer', required)
    .addColumn('slot', 'integer', required)
    .addColumn('place', 'integer', required)
    .addColumn('number', 'integer')
    .addColumn('isBye', 'integer', required)
    .addColumn('sideAId', 'text')
    .addColumn('sideBId', 'text')
    .addColumn('outcome', 'text')
    .addColumn('isAutomatic', 'integer', required)
    .addColumn('scoreA', 'integer')
    .addColumn('scoreB', 'integer')
    .addColumn('winnerId', 'text')
    .addColumn('note', 'text')
    .addColumn('date', 'text')
    .addColumn('time', 'text')
    .addColumn('venue', 'text')
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('tiesByPlace', ['competitionId', 'place'])
    .execute();
}
