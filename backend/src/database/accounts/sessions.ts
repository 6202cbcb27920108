import { precompiled } from '../precompiled';
import type { Db, Tables } from '../tables';

export const insertSession = (db: Db, session: Tables['sessions']) =>
  db.insertInto('sessions').values(session).execute();

export const findSession = precompiled((db: Db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.displayName', 'sessions.lastUsedAt'])
    .where('sessions.tokenHash', '=', tokenHash),
);

export const touchSession = (db: Db, tokenHash: string, lastUsedAt: string) =>
  db.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute();

export const deleteSession = (db: Db, tokenHash: string) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const deleteSessionsOf = (db: Db, userId: string, exceptTokenHash = '') =>
  db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '!=', exceptTokenHash).execute();
