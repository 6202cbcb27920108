import * as z from 'zod';
import { LIMITS, field } from '@bowls/domain/common';
import type { Tie, TieEdit } from '@bowls/domain/knockout';
import { arrangementForm, blankOr } from './arrangement';

const score = z.string().transform(Number).pipe(field.wholeNumber(0, LIMITS.score));

const allBoxes = arrangementForm.extend({
  outcome: z.enum(['scored', 'awarded', 'scratched']),
  scoreA: blankOr(score),
  scoreB: blankOr(score),
  winnerId: blankOr(z.string()),
  note: blankOr(field.shortText),
});

export type TieValues = z.input<typeof allBoxes>;

/** Only the boxes on show count, so a slip in a hidden one never blocks a save. */
export const tieForm = z.preprocess(
  (typed: TieValues) => ({
    ...typed,
    ...(typed.outcome === 'scored' ? { note: '' } : { scoreA: '', scoreB: '' }),
  }),
  allBoxes,
);

export type CheckedTie = z.output<typeof tieForm>;

export const valuesOf = (tie: Tie): TieValues => ({
  outcome: tie.outcome ?? 'scored',
  scoreA: String(tie.scoreA ?? ''),
  scoreB: String(tie.scoreB ?? ''),
  winnerId: tie.winnerId ?? '',
  note: tie.note ?? '',
  date: tie.date ?? '',
  time: tie.time ?? '',
  venue: tie.venue ?? '',
});

const USUAL_MARGIN = 40;

/** Digits that ran on into the wrong box leave a huge margin or a leading nought: 100–98 as 10 and 098. */
export const looksMistyped = ({ scoreA, scoreB }: Pick<TieValues, 'scoreA' | 'scoreB'>) =>
  Math.abs(Number(scoreA) - Number(scoreB)) > USUAL_MARGIN || /^0\d\d/.test(scoreB);

export const takesResult = (tie: Tie) => tie.sideAId !== null && tie.sideBId !== null && !tie.isAutomatic;

/** Two blank scores mean that the tie is not played yet. */
export function editOf(
  tie: Tie,
  { outcome, scoreA, scoreB, winnerId, note, ...arrangement }: CheckedTie,
): TieEdit {
  if (!takesResult(tie)) return arrangement;
  if (outcome === 'scored') return { ...arrangement, scoreA, scoreB };
  return { ...arrangement, outcome, note, ...(outcome === 'awarded' && { winnerId }) };
}
