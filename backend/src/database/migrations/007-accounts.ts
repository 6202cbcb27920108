import type { Kysely } from 'kysely';
import { createTable, references, required } from './columns';

export async function up(db: Kysely<unknown>) {
  await createTable(db, 'attempts', ['key'])
    .addColumn('key', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await db.schema.createIndex('attemptsByExpiry').on('attempts').column('expiresAt').execute();

  await createTable(db, 'identities', ['issuer', 'subject'])
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', references('users'))
    .execute();
  await db.schema.createIndex('identitiesByUser').on('identities').column('userId').execute();

  await createTable(db, 'nonces', ['nonceHash'])
    .addColumn('nonceHash', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await createTable(db, 'invitations', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('codeHash', 'text', (column) => column.notNull().unique())
    .addColumn('clubId', 'text', references('clubs'))
    .addColumn('invitedBy', 'text', references('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();

  await createTable(db, 'joinRequests', ['clubId'])
    .addColumn('clubId', 'text', references('clubs'))
    .addColumn('associationId', 'text', references('clubs'))
    .execute();
}
