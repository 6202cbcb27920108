import { itemHeads } from '../items/items';
import type { Db } from '../tables';

/** A club's competitions, newest first, each with how its final stands. */
export const competitionsOf = (db: Db, clubId: string, withDrafts: boolean) =>
  itemHeads(db, 'competition')
    .innerJoin('competitions', 'competitions.id', 'items.id')
    .leftJoin('ties', (join) =>
      join.onRef('ties.competitionId', '=', 'items.id').onRef('ties.round', '=', 'competitions.finalRound'),
    )
    .leftJoin('entrants as winner', (join) =>
      join.onRef('winner.competitionId', '=', 'items.id').onRef('winner.id', '=', 'ties.winnerId'),
    )
    .select(['draft', 'format', 'playBy', 'finalRound', 'ties.outcome', 'winner.label as champion'])
    .select(({ selectFrom }) =>
      selectFrom('entrants')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('entrants.competitionId', '=', 'items.id')
        .as('entrants'),
    )
    .where('items.clubId', '=', clubId)
    .$if(!withDrafts, (query) => query.where('draft', '=', 0))
    .orderBy('items.createdAt', 'desc')
    .orderBy('items.name')
    .execute();

/** How many ties each round of a club's competitions still has to play, earliest round first. */
export const unplayedRoundsOf = (db: Db, clubId: string) =>
  db
    .selectFrom('ties')
    .innerJoin('items', 'items.id', 'ties.competitionId')
    .select(({ fn }) => ['competitionId', 'round', fn.countAll<number>().as('unplayed')])
    .where('items.clubId', '=', clubId)
    .where('outcome', 'is', null)
    .where('isBye', '=', 0)
    .groupBy(['competitionId', 'round'])
    .orderBy('round')
    .execute();
