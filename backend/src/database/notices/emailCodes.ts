import type { Db, Tables } from '../tables';

type CodeKey = Pick<Tables['emailCodes'], 'userId' | 'purpose'>;

export const replaceCode = (db: Db, code: Tables['emailCodes']) =>
  db
    .insertInto('emailCodes')
    .values(code)
    .onConflict((clash) => clash.columns(['userId', 'purpose']).doUpdateSet(code))
    .execute();

/** False if there is no code, or it has expired or has no tries left. */
export async function takeTry(db: Db, key: CodeKey, now: string) {
  const { numUpdatedRows } = await db
    .updateTable('emailCodes')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where((where) => where.and(key))
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** False if the code is another. */
export async function deleteCode(db: Db, key: CodeKey, codeHash: string) {
  const { numDeletedRows } = await db
    .deleteFrom('emailCodes')
    .where((where) => where.and({ ...key, codeHash }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
