import { sql } from 'kysely';
import { clubTopic } from '@bowls/domain/notices';
import type { Db, Tables } from '../tables';

export type DigestKey = Pick<Tables['digests'], 'userId' | 'clubId'>;

/** Members who take emails, paired with each club of theirs that has had a notice since, up to `savedBy`. */
export function dueDigests(db: Db, now: string, savedBy: string) {
  const topic = sql<string>`${sql.lit(clubTopic(''))} || ${sql.ref('club.id')}`;
  const latest = db
    .selectFrom('notices')
    .select('id')
    .where('topic', '>=', topic)
    .where('topic', '<=', topic)
    .where('createdAt', '<=', savedBy)
    .orderBy('topic', 'desc')
    .orderBy('id', 'desc')
    .limit(1);
  return db
    .selectFrom('noticeSettings')
    .innerJoin('subscriptions', 'subscriptions.userId', 'noticeSettings.userId')
    .innerJoin('clubs as followed', 'followed.id', 'subscriptions.targetId')
    .innerJoin('clubs as club', (join) =>
      join.on((eb) => eb('club.id', 'in', [eb.ref('followed.id'), eb.ref('followed.parentAssociationId')])),
    )
    .leftJoin('digests', (join) =>
      join.onRef('digests.userId', '=', 'noticeSettings.userId').onRef('digests.clubId', '=', 'club.id'),
    )
    .select(['noticeSettings.userId', 'club.id as clubId', 'club.name', 'club.timeZone'])
    .distinct()
    .where('emailOptIn', '=', 1)
    .where((eb) => eb(eb.fn.coalesce('notBefore', sql.lit('')), '<=', now))
    .where((eb) => eb(latest, '>', eb.fn.coalesce('mailedUpTo', 'shownUpTo')))
    .execute();
}

/** Only one process wins a claim. It runs out at `until`, should that process die. */
export const claimDigest = (db: Db, key: DigestKey, now: string, until: string) =>
  db
    .insertInto('digests')
    .values({ ...key, mailedUpTo: 0, notBefore: until })
    .onConflict((clash) =>
      clash
        .columns(['userId', 'clubId'])
        .doUpdateSet({ notBefore: until })
        .where('digests.notBefore', '<=', now),
    )
    .returning('mailedUpTo')
    .executeTakeFirst();

export const settleDigest = (db: Db, key: DigestKey, outcome: { notBefore: string; mailedUpTo?: number }) =>
  db
    .updateTable('digests')
    .set(outcome)
    .where((where) => where.and(key))
    .execute();
