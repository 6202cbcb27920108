import chardet from 'chardet';
import iconv from 'iconv-lite';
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
const SAMPLE_BYTES = 8192;
const MAX_COLUMNS = 100;
// Longer than any name, so that one which is too long is still refused, but short enough to quote.
const LONGEST_CELL = 2 * LIMITS.name;
const ROWS_ABOVE_HEADINGS = 50;

// Preferred in this order, whatever their scores: the detector's first choice for English with one "é" in UTF-8 is Latin-1.
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8'];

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
    const cells = raw.slice(0, MAX_COLUMNS).map(tidy);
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
  // Plain ASCII tells the detector nothing, and a whole season of it takes longer than all the rest.
  const telling = Math.max(
    0,
    bytes.findIndex((byte) => byte > 127),
  );
  const possible: string[] = chardet
    .analyse(bytes.subarray(telling, telling + SAMPLE_BYTES))
    .map(({ name }) => name);
  const encoding = ENCODINGS.find((name) => possible.includes(name)) ?? 'windows-1252';
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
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
