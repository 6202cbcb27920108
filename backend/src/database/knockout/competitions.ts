import type { Knockout } from '@bowls/domain/knockout';
import { inBatches } from '../batches';
import type { Db } from '../tables';
import { deleteTies, entrantsIn, saveTies, tiesOf } from './ties';

export const readPlayBy = (json: string) => JSON.parse(json) as Knockout['playBy'];

export async function loadKnockout(db: Db, id: string, name: string, published: boolean): Promise<Knockout> {
  const row = await db.selectFrom('competitions').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { format, notes, drawMode: mode, drawOrder: order, drawnById, drawnAt } = row;
  return {
    id,
    name,
    format,
    notes,
    published,
    draw: mode && order && drawnById && drawnAt ? { mode, order, drawnById, drawnAt } : null,
    playBy: readPlayBy(row.playBy),
    entrants: await entrantsIn(db, id).orderBy('position').execute(),
    ties: await tiesOf(db, id),
  };
}

/** The rules leave alone what they do not change, so identity tells what needs writing. */
export async function saveKnockout(db: Db, before: Knockout, after: Knockout) {
  const { id, format, notes, draw, entrants, ties } = after;
  const columns = {
    format,
    notes,
    playBy: JSON.stringify(after.playBy),
    drawMode: draw?.mode ?? null,
    drawOrder: draw?.order ?? null,
    drawnById: draw?.drawnById ?? null,
    drawnAt: draw?.drawnAt ?? null,
    finalRound: ties.at(-1)?.round ?? 0,
  };
  await db
    .insertInto('competitions')
    .values({ id, ...columns })
    .onConflict((clash) => clash.column('id').doUpdateSet(columns))
    .execute();

  if (entrants !== before.entrants) {
    await db.deleteFrom('entrants').where('competitionId', '=', id).execute();
    const rows = entrants.map((entrant, position) => ({ ...entrant, competitionId: id, position }));
    await inBatches(rows, (batch) => db.insertInto('entrants').values(batch).execute());
  }
  if (draw !== before.draw) await deleteTies(db, id);
  await saveTies(
    db,
    ties.filter((tie, index) => tie !== before.ties[index]),
  );
}

export const findDisplayName = async (db: Db, userId: string) =>
  (await db.selectFrom('users').select('displayName').where('id', '=', userId).executeTakeFirst())
    ?.displayName;
