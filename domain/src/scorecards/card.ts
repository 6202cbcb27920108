import { type EndShots, LIMITS, brokenRule, totalsOf } from '../common';
import type { CardEnd, CardSummary, CardToSend } from './schemas';

export const shotsBySide = (ends: readonly CardEnd[]): EndShots[] =>
  ends.map(({ scorer, shots }) => ({
    shotsA: scorer === 'A' ? shots : 0,
    shotsB: scorer === 'B' ? shots : 0,
  }));

export const cardTotals = (ends: readonly CardEnd[]) => totalsOf(shotsBySide(ends));

export function withEnd(ends: readonly CardEnd[], scorer: CardEnd['scorer'], shots: number): CardEnd[] {
  if (ends.length >= LIMITS.ends)
    throw brokenRule('too_many_ends', `A card has at most ${LIMITS.ends} ends.`);
  return [...ends, { endNo: ends.length + 1, scorer, shots }];
}

export function refuseUnlessFinished({ status, ends }: Pick<CardToSend, 'status' | 'ends'>) {
  if (status !== 'finished') throw brokenRule('not_finished', 'Finish the card before sending it.', 'status');
  if (ends.length === 0) throw brokenRule('no_ends', 'Record at least one end first.', 'ends');
  if (ends.some(({ endNo }, index) => endNo !== index + 1)) {
    throw brokenRule('ends_out_of_order', 'Number the ends from 1, with none missing.', 'ends');
  }
}

/** "Ann beat Bob 21–18" */
export function sayCardResult({
  sideA,
  sideB,
  totalA,
  totalB,
}: Pick<CardSummary, 'sideA' | 'sideB' | 'totalA' | 'totalB'>) {
  if (totalB > totalA) return `${sideB} beat ${sideA} ${totalB}–${totalA}`;
  return `${sideA} ${totalA === totalB ? 'drew with' : 'beat'} ${sideB} ${totalA}–${totalB}`;
}

/** A sent card's address, both in the app and under /api. */
export const cardPath = (key: string) => `/scorecards/${key}` as const;
