import type { Kysely } from 'kysely';
import { createTable, references, required } from './columns';

export async function up(db: Kysely<unknown>) {
  await createTable(db, 'noticeSettings', ['userId'])
    .addColumn('userId', 'text', references('users'))
    .addColumn('readUpTo', 'integer', required)
    .addColumn('shownUpTo', 'integer', required)
    .addColumn('emailOptIn', 'integer', required)
    .addColumn('unsubscribeToken', 'text', (column) => column.unique())
    .execute();

  await createTable(db, 'noticeReads', ['userId', 'noticeId'])
    .addColumn('userId', 'text', references('users'))
    .addColumn('noticeId', 'integer', required)
    .execute();

  await createTable(db, 'mutes', ['userId', 'targetId'])
    .addColumn('userId', 'text', references('users'))
    .addColumn('targetId', 'text', required)
    .addColumn('liftedAfter', 'integer')
    .execute();

  await createTable(db, 'digests', ['userId', 'clubId'])
    .addColumn('userId', 'text', references('users'))
    .addColumn('clubId', 'text', references('clubs'))
    .addColumn('mailedUpTo', 'integer', required)
    .addColumn('notBefore', 'text', required)
    .execute();

  await createTable(db, 'emailCodes', ['userId', 'purpose'])
    .addColumn('userId', 'text', references('users'))
    .addColumn('purpose', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
