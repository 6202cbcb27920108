import type { Kysely } from 'kysely';
import { createTable, references, required } from './columns';

export async function up(db: Kysely<unknown>) {
  await createTable(db, 'scorecards', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('key', 'text', (column) => column.notNull().unique())
    .addColumn('clubId', 'text', references('clubs'))
    .addColumn('senderId', 'text', required)
    .addColumn('competitionName', 'text')
    .addColumn('format', 'text', required)
    .addColumn('sideA', 'text', required)
    .addColumn('sideB', 'text', required)
    .addColumn('ends', 'text', required)
    .addColumn('playedAt', 'text', required)
    .addColumn('sentAt', 'text', required)
    .addColumn('removedAt', 'text')
    .addColumn('signatureA', 'text')
    .addColumn('signatureB', 'text')
    .execute();
  await db.schema
    .createIndex('scorecardsByClub')
    .on('scorecards')
    .columns(['clubId', 'sentAt', 'key'])
    .execute();
}
