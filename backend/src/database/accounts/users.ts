import type { Db, Tables } from '../tables';

/** False if the address already has an account. */
export async function insertUser(db: Db, user: Omit<Tables['users'], 'pushOptIn'>) {
  const inserted = await db
    .insertInto('users')
    .values({ ...user, pushOptIn: 1 })
    .onConflict((clash) => clash.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export const findUserByEmail = (db: Db, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const getUser = (db: Db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Makes changes to one account take turns, and gives it as it then stands. */
export const lockUser = (db: Db, id: string) =>
  db
    .updateTable('users')
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const updateUser = (db: Db, id: string, fields: Partial<Tables['users']>) =>
  db.updateTable('users').set(fields).where('id', '=', id).execute();

/** Whatever refers to the user goes too. */
export const deleteUser = (db: Db, id: string) => db.deleteFrom('users').where('id', '=', id).execute();
