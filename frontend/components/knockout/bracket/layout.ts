import type { Tie } from '@bowls/domain/knockout';
import { TARGET, space } from '../../theme';

export interface Round {
  round: number;
  ties: Tie[];
}

/** At the left of each round, for the lines that lead into it. */
export const GUTTER = space.xl;
const GAP = space.md;
/** How much of the next round shows, to say that there is more to the right. */
const PEEK = 64;
/** A card's padding, tick and score. */
const BESIDE_NAME = 76;

/** Every card is the same size, which lets a draw of any length be laid out without measuring it. */
export function gridFor(width: number, rounds: number, textScale: number, longestName: number) {
  const fitsWhole = width >= 600 && rounds * 200 * textScale <= width - GUTTER;
  const across = fitsWhole ? rounds : Math.min(rounds, Math.floor((width - PEEK) / (240 * textScale)) || 1);
  const spare = across < rounds ? PEEK : GUTTER;
  const column = Math.floor(Math.min(400 * textScale, (width - spare) / across));
  const lettersALine = (column - GUTTER - BESIDE_NAME) / (8.2 * textScale);
  const nameLines = Math.min(3, Math.ceil(longestName / lettersALine));
  const side = Math.max(12 + 24 * textScale, 6 + nameLines * 20 * textScale);
  const dateLines = column - GUTTER - TARGET < 140 * textScale ? 2 : 1;
  const card = 2 * side + Math.max(TARGET, 6 + (1 + dateLines) * 20 * textScale) + 2;
  return {
    across,
    column,
    lettersALine,
    nameLines,
    dateLines,
    side,
    card,
    pitch: card + GAP,
    bye: (card - GAP) / 2,
  };
}

export type Grid = ReturnType<typeof gridFor>;

/** A preliminary round lists its byes. A full bracket draws them. */
export const isDrawn = (tie: Tie) => !(tie.isBye && tie.round === 0);

/**
 * The height of each tie's middle, by column and slot. The leading column is packed tight and later ties
 * sit between their feeders, so that no round opens on empty space. A tie that is not shown has none.
 */
export function layOut(rounds: Round[], lead: number, { pitch, across }: Grid) {
  const leading = rounds[lead]?.ties ?? [];
  let height = GAP / 2;
  let column = leading.map((tie) => {
    // Where the next round is in view, two unlisted byes must still make room for the tie that they feed.
    const needsRoom = isDrawn(tie) || (across > 1 && leading[tie.slot ^ 1]?.isBye);
    if (!needsRoom) return undefined;
    const room = tie.isBye ? pitch / 2 : pitch;
    height += room;
    return height - room / 2;
  });

  const middles = rounds.map(({ ties }, index) => {
    if (index <= lead) return index === lead ? column : [];
    const feeders = column;
    column = ties.map(({ slot }) => {
      const [a, b] = [feeders[slot * 2], feeders[slot * 2 + 1]];
      return a === undefined || b === undefined ? (a ?? b) : (a + b) / 2;
    });
    return column;
  });
  return { middles, height: height + GAP / 2 };
}

export type Layout = ReturnType<typeof layOut>;
