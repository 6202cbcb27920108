import { sql } from 'kysely';
import type { Club } from '@bowls/domain/clubs';
import type { Db, Tables } from '../tables';

const SEARCH_RESULTS = 50;

const liveClubs = (db: Db) =>
  db
    .selectFrom('clubs')
    .select(['id', 'name', 'type', 'town', 'timeZone', 'parentAssociationId'])
    .where('deletedAt', 'is', null)
    .orderBy('searchKey')
    .orderBy('id');

async function withAdmins(db: Db, clubs: Omit<Club, 'adminUserIds'>[]): Promise<Club[]> {
  if (clubs.length === 0) return [];
  const ids = clubs.map(({ id }) => id);
  const admins = await db.selectFrom('clubAdmins').selectAll().where('clubId', 'in', ids).execute();
  return clubs.map((club) => ({
    ...club,
    adminUserIds: admins.filter(({ clubId }) => clubId === club.id).map(({ userId }) => userId),
  }));
}

export async function findClubs(db: Db, ids: string[]) {
  return ids.length === 0 ? [] : withAdmins(db, await liveClubs(db).where('id', 'in', ids).execute());
}

export async function searchClubs(db: Db, key: string) {
  const pattern = `%${key.replace(/[!%_]/g, '!$&')}%`;
  const matches = liveClubs(db).where(sql<boolean>`"searchKey" like ${pattern} escape '!'`);
  return withAdmins(db, await matches.limit(SEARCH_RESULTS).execute());
}

export const insertClub = (db: Db, club: Tables['clubs']) => db.insertInto('clubs').values(club).execute();

export const insertAdmin = (db: Db, clubId: string, userId: string) =>
  db
    .insertInto('clubAdmins')
    .values({ clubId, userId })
    .onConflict((clash) => clash.doNothing())
    .execute();

/** The club as one member stands to it. */
export const findStanding = (db: Db, clubId: string, userId: string) =>
  db
    .selectFrom('clubs')
    .leftJoin('clubAdmins', (join) =>
      join.onRef('clubAdmins.clubId', '=', 'clubs.id').on('clubAdmins.userId', '=', userId),
    )
    .select(['clubs.id', 'clubs.name', 'clubs.timeZone', 'clubAdmins.userId as adminId'])
    .where('clubs.id', '=', clubId)
    .where('clubs.deletedAt', 'is', null)
    .executeTakeFirst();
