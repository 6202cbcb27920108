import type { Db, Tables } from '../tables';

/** False if the address already has an account. */
export async function insertUser(db: Db, user: Tables['users']) {
  const inserted = await db
    .insertInto('users')
    .values(user)
    .onConflict((clash) => clash.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export const findUserByEmail = (db: Db, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const getUser = (db: Db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
