import { type Column, type Columns, headingOver, inTeamOrder } from './columns';

export type Cells = (column: Column) => string;

export const VERSUS = /\s(?:v|vs|versus)\.?\s/i;
const FIGURE = /^[\d.,½]+$/;

/** Ways of writing that there is nothing to say yet. */
export const isBlank = (cell: string) => /^([-–—?.\s]*|vs?\.?|tb[acd]|n\/a)$/i.test(cell);

export const looksLikeScore = (cell: string) => /^\d{1,3} ?[-–—] ?\d{1,3}$/.test(cell);

/** A row's cells by what they mean, and the names of the columns whose cells meant nothing to us. */
export function cellsOf({ at, headings }: Columns, cells: string[]) {
  const filled = cells.flatMap((cell, index) => (isBlank(cell) ? [] : index));
  const read = new Set(Object.values(at));
  const take = (indexes: number[]) => {
    for (const index of indexes) read.add(index);
    return inTeamOrder(at, indexes).map((index) => cells[index]);
  };

  /** Two figures in cells of their own, under one merged heading or beside the teams. */
  function splitPair(...columns: Column[]) {
    const figures = filled.filter(
      (index) =>
        FIGURE.test(cells[index] ?? '') &&
        index !== at.home &&
        index !== at.away &&
        columns.some((column) => at[column] === headingOver(headings, index)),
    );
    return figures.length === 2 ? take(figures).join('-') : undefined;
  }

  // Many lists put the score between the teams, under no heading, where "v" stands until it is played.
  function unheadedScore() {
    const index = filled.find((index) => !headings[index] && looksLikeScore(cells[index] ?? ''));
    return index === undefined ? splitPair('home', 'away') : take([index])[0];
  }

  const under = (column: Column) => cells[at[column] ?? -1];
  const [home, away] = (under('pairing') ?? '').split(VERSUS).map((name) => name.trim());
  const meant: Partial<Record<Column, string>> = {
    home,
    away,
    shots: splitPair('shots') ?? (under('shots') || under('homeShots') ? undefined : unheadedScore()),
    points: splitPair('points'),
  };
  return {
    cell: (column: Column) => meant[column] || (under(column) ?? ''),
    unread: filled
      .filter((index) => !read.has(index))
      .map((index) => headings[index] || `column ${index + 1}`),
  };
}
