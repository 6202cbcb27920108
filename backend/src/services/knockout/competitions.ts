import { randomInt, randomUUID } from 'node:crypto';
import { refuseIfStale } from '@bowls/domain/common';
import {
  type Arrangement,
  type Chance,
  type CompetitionEdit,
  type DrawRequest,
  type Edited,
  type EntrantEdit,
  type Knockout,
  arrangeRound,
  editCompetition,
  editEntrant,
  makeDraw,
  newKnockout,
} from '@bowls/domain/knockout';
import type { Caller, Context } from '../../context';
import { loadKnockout, saveKnockout } from '../../database/knockout/competitions';
import { writeItem } from '../items/writeItem';

const chance: Chance = { randomInt, newId: randomUUID };

/** Loads the whole competition, applies a rule and writes what it changed. Only `edit.clubId` can create one. */
const revise = (
  context: Context,
  caller: Caller,
  id: string,
  edit: CompetitionEdit,
  rule: (before: Knockout, now: string) => Edited & { tiesOnly?: boolean },
) =>
  writeItem(context, caller, { kind: 'competition', id, clubId: edit.clubId }, async (write) => {
    const { db, item, isNew, now } = write;
    const start = isNew
      ? newKnockout(id, edit)
      : { knockout: await loadKnockout(db, id, item.name, !item.draft), history: [] };
    const { knockout, history: changes, tiesOnly } = rule(start.knockout, now);
    const history = [...start.history, ...changes];
    if (history.length === 0) return { answer: undefined, history };

    if (!isNew) refuseIfStale(edit.version, item.version);
    await saveKnockout(db, start.knockout, knockout);
    // Members never saw the draft, so all that they hear is its last line: that the draw is out.
    const news = item.draft ? changes.slice(-1) : changes;
    return {
      answer: undefined,
      history,
      item: tiesOnly
        ? undefined
        : { name: knockout.name, draft: knockout.published ? 0 : 1, version: item.version + 1 },
      notice: { body: news.map(({ summary }) => summary).join('. ') },
    };
  });

export const saveCompetition = (context: Context, caller: Caller, id: string, edit: CompetitionEdit) =>
  revise(context, caller, id, edit, (before) => editCompetition(before, edit, chance));

export const drawCompetition = (context: Context, caller: Caller, id: string, request: DrawRequest) =>
  revise(context, caller, id, request, (before, drawnAt) =>
    makeDraw(before, request, { drawnById: caller.id, drawnAt }, chance),
  );

export const saveEntrant = (
  context: Context,
  caller: Caller,
  id: string,
  entrantId: string,
  edit: EntrantEdit,
) => revise(context, caller, id, edit, (before) => editEntrant(before, entrantId, edit, chance));

export const saveRound = (context: Context, caller: Caller, id: string, round: number, edit: Arrangement) =>
  revise(context, caller, id, {}, (before) => {
    const { ties, history } = arrangeRound(before, round, edit);
    return { knockout: { ...before, ties }, history, tiesOnly: true };
  });
