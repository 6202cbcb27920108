import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Refusal, brokenRule } from '@bowls/domain/common';

const MAX_UNPACKED_MB = 16;
const MAX_CELLS = 4_000_000;

// Deflate can grow a thousandfold, so small helpings keep each step of unpacking small too.
const HELPING_BYTES = 4096;

const tooLarge = (why: string) =>
  new Refusal(
    'tooLarge',
    'too_large',
    `That workbook ${why}. Copy the fixtures into a new one, or paste them.`,
  );

/** The workbook's XML, counted as it is unpacked: the sizes that a zip file declares may be untrue. */
function unpack(bytes: Buffer) {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const archive = new Unzip((file) => {
    if (!/\.xml(\.rels)?$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      if (size > MAX_UNPACKED_MB * 2 ** 20) throw tooLarge(`unpacks to more than ${MAX_UNPACKED_MB} MB`);
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += HELPING_BYTES) {
    archive.push(bytes.subarray(at, at + HELPING_BYTES), at + HELPING_BYTES >= bytes.length);
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The reader fills in every blank up to a sheet's furthest cell, however small the file. */
function cellsSpanned(xml: string) {
  if (!xml.includes('sheetData')) return 0;
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', row] of xml.matchAll(/(?<!xmlns:)\br\s*=\s*["']([A-Z]{0,3})([^"']{0,20})/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns;
}

/** A cell as it would have been typed. Excel keeps a time of day as a moment on its day zero. */
function cellText(value: unknown) {
  if (!(value instanceof Date)) return String(value ?? '');
  const moment = new Date(Math.round(value.getTime() / 60_000) * 60_000);
  const clock = `${moment.getUTCHours()}:${`${moment.getUTCMinutes()}`.padStart(2, '0')}`;
  if (moment.getUTCFullYear() <= 1904) return clock;
  return `${moment.toISOString().slice(0, 10)}${clock === '0:00' ? '' : ` ${clock}`}`;
}

export async function workbookSheets(bytes: Buffer) {
  try {
    const parts = unpack(bytes);
    const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part.toString()), 0);
    if (!(cells <= MAX_CELLS)) throw tooLarge(`spans more than ${MAX_CELLS.toLocaleString('en-GB')} cells`);
    // Packed again, so that the reader is given exactly what was measured.
    const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellText)) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw brokenRule('unreadable_file', "That workbook can't be read. Save it again as .xlsx or CSV.");
  }
}
