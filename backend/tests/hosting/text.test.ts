import { randomUUID } from 'node:crypto';
import { parse } from 'content-disposition';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { playTies, publishedCompetition } from '../../../tools/competitions';
import { listen, newClub, serverForFile } from '../support/server';

const { url } = await serverForFile();

// Each means something to a page, a spreadsheet, a PDF, a header or a database.
const NAMES = ['=1+1', '<b>Ann</b> & "Bob"', ') Tj /JavaScript (\\', "Ŵyn'; -- 100%_"];
const TITLE = '@Cup"; filename="x.exe Ŵ <i>';

const setting = await newClub(url, { name: TITLE });
const { admin, bowler, club } = setting;
const stream = await listen(bowler);
const competition = await publishedCompetition(setting, NAMES, { name: TITLE });
await playTies(admin, competition.id);
const league = await admin.put(`/leagues/${randomUUID()}`, { clubId: club.id, name: TITLE, teams: NAMES });
await admin.post(`/leagues/${league.id}/generate`, { cycles: 1, firstDate: '2027-05-08', daysBetween: 7 });

const PDFS = [`/competitions/${competition.id}/sheet.pdf`, `/leagues/${league.id}/pdf`];
const CSVS = [`/competitions/${competition.id}/results.csv`, `/leagues/${league.id}/csv`];

test('names come back as typed, in answers and on the stream', async () => {
  expect(competition.entrants.map(({ label }) => label)).toEqual(NAMES);
  expect(league.teams).toEqual(NAMES);
  await expect
    .poll(() => stream.notices.map(({ body }) => body).join())
    .toContain(`${NAMES[0]} beat ${NAMES[1]}`);
});

test.each(CSVS)('in a CSV each name is one cell, and no cell is a formula (%#)', async (path) => {
  const cells = Papa.parse(String(await bowler.get(path))).data.flat();
  expect(cells).toEqual(expect.arrayContaining([`'${NAMES[0]}`, ...NAMES.slice(1)]));
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});

test.each(PDFS)("in a PDF no name reaches the file's own syntax (%#)", async (path) => {
  expect((await bowler.get(path)).toString('latin1')).toMatch(/^%PDF(?!.*JavaScript)/s);
});

test.each([...PDFS, ...CSVS])("a download's name cannot add to its header (%#)", async (path) => {
  const { type, parameters } = parse((await bowler.send('GET', path)).headers.get('content-disposition'));
  expect([type, Object.keys(parameters)]).toEqual(['attachment', ['filename', 'filename*']]);
  expect(parameters.filename).toMatch(/^@Cup"; filename="x\.exe Ŵ <i>.*\.(pdf|csv)$/);
});

test('a name with a line break, which could start a header of its own, is refused', async () => {
  const name = 'Green\r\nBcc: someone@example.org';
  expect((await admin.send('PUT', `/clubs/${club.id}`, { name })).status).toBe(422);
  expect((await admin.send('PUT', `/competitions/${competition.id}`, { name })).status).toBe(422);
  expect((await admin.send('PUT', '/me', { displayName: name })).status).toBe(422);
});
