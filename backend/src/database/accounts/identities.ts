import type { Db, Tables } from '../tables';

export const findIdentity = (db: Db, issuer: string, subject: string) =>
  db
    .selectFrom('identities')
    .select('userId')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();

export const insertIdentity = (db: Db, identity: Tables['identities']) =>
  db
    .insertInto('identities')
    .values(identity)
    .onConflict((clash) => clash.doNothing())
    .execute();

export const deleteIdentitiesOf = (db: Db, userId: string) =>
  db.deleteFrom('identities').where('userId', '=', userId).execute();

export async function insertNonce(db: Db, nonce: Tables['nonces'], now: string) {
  await db.deleteFrom('nonces').where('expiresAt', '<=', now).execute();
  await db.insertInto('nonces').values(nonce).execute();
}

/** True for one caller only, however many bring the same nonce together. */
export async function spendNonce(db: Db, nonceHash: string, now: string) {
  const { numDeletedRows } = await db
    .deleteFrom('nonces')
    .where('nonceHash', '=', nonceHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
