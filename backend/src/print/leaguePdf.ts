import { setImmediate } from 'node:timers/promises';
import { LIMITS, sayFullDate, sayInstant } from '@bowls/domain/common';
import {
  type Fixture,
  type LeagueWithTable,
  ORDER_RULE,
  TABLE_COLUMNS,
  hasResult,
  matchDays,
  sayAdjustment,
  sayFigure,
  sayFixtureNotes,
  sayPosition,
  sayScheme,
  winningSide,
} from '@bowls/domain/league';
import { INK, PAGE, type Pdf, pdfOf, printLine } from './document';

const ROW = 20;
const FIGURE_WIDTH = 38;
const FULL_ROUND = LIMITS.teams / 2;
const { left, width } = PAGE;

/** Gives the top of the next `height` points of paper, first starting a page if `needed` would not fit. */
type Advance = (height: number, needed?: number) => number;

function flow(addPage: () => number, y: number, onNewPage?: (advance: Advance) => void) {
  const advance: Advance = (height, needed = height) => {
    if (y + needed > PAGE.bottom) {
      y = addPage();
      onNewPage?.(advance);
    }
    y += height;
    return y - height;
  };
  return advance;
}

function printTableRow(
  pdf: Pdf,
  top: number,
  [position = '', team = '', ...figures]: string[],
  isHeading = false,
) {
  const y = top + 14;
  const start = left + width - figures.length * FIGURE_WIDTH - 6;
  const font = isHeading ? 'strong' : 'body';
  if (isHeading) pdf.rect(left, top, width, ROW).fill(INK.tint);
  else pdf.rect(left, top + ROW, width, 0.25).fill(INK.rule);
  printLine(pdf, position, left + 6, y, 26, { font, size: 11 });
  printLine(pdf, team, left + 34, y, start - left - 34, { font: 'strong', size: 11, minSize: 7 });
  figures.forEach((figure, index) =>
    printLine(pdf, figure, start + index * FIGURE_WIDTH, y, FIGURE_WIDTH, {
      font: index === figures.length - 1 ? 'strong' : font,
      size: 11,
      minSize: 8,
      align: 'right',
    }),
  );
}

function printFixture(pdf: Pdf, top: number, fixture: Fixture, league: LeagueWithTable) {
  const y = top + 11;
  const winner = winningSide(fixture);
  const name = (side: 'home' | 'away') =>
    ({ font: winner === side ? 'strong' : 'body', minSize: 7 }) as const;
  const score =
    hasResult(fixture) && fixture.homeShots !== null ? `${fixture.homeShots} – ${fixture.awayShots}` : 'v';
  printLine(pdf, fixture.home, left, y, 160, { ...name('home'), align: 'right' });
  printLine(pdf, score, left + 162, y, 56, { font: 'strong', align: 'center' });
  printLine(pdf, fixture.away, left + 220, y, 160, name('away'));
  printLine(pdf, sayFixtureNotes(fixture, league), left + 384, y, width - 384, {
    size: 9,
    minSize: 6,
    color: 'quiet',
  });
}

/** The table, its footnotes, and then the fixtures by date. */
export function leaguePdf(league: LeagueWithTable, club: string) {
  const foot = `Last changed ${sayInstant(league.updatedAt, league.timeZone)}`;
  return pdfOf({ club, title: league.name, foot }, async (pdf, addPage) => {
    const tablePage = () => addPage('League table');
    const headings = ['', 'Team', ...TABLE_COLUMNS.map(({ short }) => short), 'Pts'];
    const printHeadings = (next: Advance) => printTableRow(pdf, next(ROW), headings, true);
    const inTable = flow(tablePage, Infinity, printHeadings);
    for (const row of league.table) {
      const figures = [...TABLE_COLUMNS.map(({ say }) => say(row)), sayFigure(row.points)];
      const star = league.adjustments.some(({ team }) => team === row.team) ? ' *' : '';
      printTableRow(pdf, inTable(ROW), [sayPosition(league.table, row), row.team + star, ...figures]);
    }

    const inNotes = flow(tablePage, inTable(0) + 6);
    for (const note of [
      ...league.adjustments.map((row) => `* ${sayAdjustment(row)}`),
      `${sayScheme(league)}.`,
      ORDER_RULE,
    ]) {
      printLine(pdf, note, left, inNotes(13) + 10, width, { size: 9, minSize: 5, color: 'quiet' });
    }

    const inFixtures = flow(() => addPage('Fixtures and results'), inNotes(0) + 8);
    for (const { date, fixtures } of matchDays(league.fixtures)) {
      // A night stays on one page, up to a full round of the largest league.
      const top = inFixtures(26, 26 + 15 * Math.min(fixtures.length, FULL_ROUND));
      printLine(pdf, sayFullDate(date), left, top + 19, width, { font: 'heading', size: 11, color: 'green' });
      pdf.rect(left, top + 23, width, 0.25).fill(INK.rule);
      for (const [index, fixture] of fixtures.entries()) {
        // A large season runs to a hundred pages, which other requests must not wait for.
        if (index % FULL_ROUND === 0) await setImmediate();
        printFixture(pdf, inFixtures(15), fixture, league);
      }
    }
  });
}
