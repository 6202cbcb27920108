import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { LIMITS, brokenRule, counted } from '@bowls/domain/common';
import { findColumns } from './columns';
import { workbookSheets } from './workbook';

export interface Sheet {
  name: string;
  /** Rows with something in them. `line` is counted from 1, as the typist sees it. */
  rows: { line: number; cells: string[] }[];
}

// Room for a full league with a heading over every date.
const MAX_ROWS = 2 * LIMITS.leagueFixtures;
const MAX_COLUMNS = 100;
// Longer than any name, so that one which is too long is still refused, but short enough to quote.
const LONGEST_CELL = 2 * LIMITS.name;
const ROWS_ABOVE_HEADINGS = 50;

// Left to choose from every encoding, a detector takes a short list with one accent for Czech or DOS text.
const DETECTION = { includeEncodings: ['utf-8', 'utf-16', 'windows-1252'], maxBytes: LIMITS.uploadBytes };

const DITTO = /^(["”〃]|ditto)$/i;

// Pasted cells are not quoted, so a ditto mark would open a quotation that swallows the lines below it.
const PASTED_DITTO = /(?<=^|\t)"(?=\t)|(?<=\t)"$/gm;

/** A spreadsheet shows "'=A" as "=A": the mark only stops it being taken for a formula. */
const tidy = (cell: string) =>
  cell
    .trim()
    .slice(0, LONGEST_CELL)
    .replace(/^'(?=[=+\-@])/, '');

function sheetOf(name: string, grid: string[][], linesIn: (cells: string[]) => number): Sheet {
  const rows: Sheet['rows'] = [];
  let line = 1;
  for (const raw of grid) {
    const above = rows.at(-1)?.cells;
    const cells = raw
      .slice(0, MAX_COLUMNS)
      .map(tidy)
      .map((cell, index) => (DITTO.test(cell) ? (above?.[index] ?? '') : cell));
    if (cells.some(Boolean)) rows.push({ line, cells });
    line += linesIn(raw);
  }
  if (rows.length > MAX_ROWS) {
    const message = `That has too many rows. A league has at most ${counted(LIMITS.leagueFixtures, 'fixture')}.`;
    throw brokenRule('too_many_fixtures', message);
  }
  return { name, rows };
}

function textSheet(bytes: Buffer) {
  // With no blank line before it, a title such as "BMX League" has the signature of a picture.
  const { encoding } = chardet.detect(Buffer.concat([Buffer.from('\n\n'), bytes]), DETECTION);
  const text = legacyHookDecode(bytes, encoding ?? undefined)
    .replace(/\r\n?/g, '\n')
    .replace(PASTED_DITTO, '”');
  const parse = (delimiter: string, preview = 0) => Papa.parse<string[]>(text, { delimiter, preview }).data;
  // Titles mislead Papa's own guess. The separator is whichever one reveals the headings.
  const delimiter = ['\t', ';', ',', '|'].find((mark) => parse(mark, ROWS_ABOVE_HEADINGS).some(findColumns));
  return sheetOf('', parse(delimiter ?? ','), (cells) => cells.join().split('\n').length);
}

/** The rows of pasted text or a CSV file, or of each sheet of a workbook. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') {
    throw brokenRule('unreadable_file', 'That is an old or locked Excel file. Save it as .xlsx or CSV.');
  }
  if (signature !== '504b0304') return [textSheet(bytes)];
  return (await workbookSheets(bytes)).map(({ name, rows }) => sheetOf(name, rows, () => 1));
}
