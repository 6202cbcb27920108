import { type Kysely, sql } from 'kysely';
import { createTable, references, required } from './columns';

export async function up(db: Kysely<unknown>) {
  await createTable(db, 'users', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('emailConfirmed', 'integer', required)
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('pushOptIn', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await createTable(db, 'sessions', ['tokenHash'])
    .addColumn('tokenHash', 'text', required)
    .addColumn('userId', 'text', references('users'))
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await createTable(db, 'clubs', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('searchKey', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('town', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('parentAssociationId', 'text')
    .addColumn('joinedSince', 'integer', required)
    .addColumn('deletedAt', 'text')
    .execute();

  await createTable(db, 'clubAdmins', ['clubId', 'userId'])
    .addColumn('clubId', 'text', references('clubs'))
    .addColumn('userId', 'text', references('users'))
    .execute();
  await db.schema.createIndex('clubAdminsByUser').on('clubAdmins').column('userId').execute();

  await createTable(db, 'subscriptions', ['userId', 'kind', 'targetId'])
    .addColumn('userId', 'text', references('users'))
    .addColumn('kind', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('since', 'integer', required)
    .execute();
  await db.schema.createIndex('subscriptionsByTarget').on('subscriptions').column('targetId').execute();

  // Authors are plain ids here and below: a club's results outlive the accounts that entered them.
  await createTable(db, 'items', ['id'])
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('clubId', 'text', references('clubs'))
    .addColumn('name', 'text', required)
    .addColumn('draft', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('createdBy', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  await db.schema.createIndex('itemsByClub').on('items').columns(['clubId', 'kind']).execute();

  await createTable(db, 'history', ['itemId', 'revision', 'line'])
    .addColumn('itemId', 'text', references('items'))
    .addColumn('revision', 'integer', required)
    .addColumn('line', 'integer', required)
    .addColumn('userId', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('was', 'text')
    .execute();

  await createTable(db, 'notices', ['id'])
    .addColumn('id', 'integer', required)
    .addColumn('topic', 'text', required)
    .addColumn('itemId', 'text')
    .addColumn('authorId', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('link', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema.createIndex('noticesByTopic').on('notices').columns(['topic', 'id']).execute();

  await db.schema.createTable('noticeCounter').addColumn('last', 'integer', required).execute();
  await sql`insert into "noticeCounter" ("last") values (0)`.execute(db);
}
