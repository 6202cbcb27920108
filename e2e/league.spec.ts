import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { DESKTOP, PHONE } from '../tools/browser';
import { newLeague, numberedTeams } from '../tools/leagues';
import { button } from './support/find';
import { expect, test } from './support/test';

const box = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const rowOf = (page, team) =>
  page.getByRole('row').filter({ has: page.getByRole('rowheader', { name: team }) });
const tab = (page, name) => page.getByRole('main').getByRole('tab', { name });

/** Position, P, W, D, L, for, against, difference and points. */
async function expectRow(page, team, figures) {
  const cells = rowOf(page, team).getByRole('cell');
  await expect.poll(async () => (await cells.allTextContents()).slice(0, 9).join(' ')).toBe(figures);
}

async function fromMenu(page, entry) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: entry }).click();
}

async function choose(page, opener, option) {
  await button(page, opener).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

const NIGHT = [
  { home: 'Ash', away: 'Yew' },
  { home: 'Oak', away: 'Elm' },
];

test('acceptance 5: 15-15 gives each side a point and a game, while a second browser watches', async ({
  open,
  setting,
}) => {
  const { path } = await newLeague(setting, {}, NIGHT);
  const bowler = await open(setting.bowler, path, { viewport: PHONE });
  await expectRow(bowler, 'Oak', '1= 0 0 0 0 0 0 0 0');
  await expect(button(bowler, 'Enter results')).toHaveCount(0);

  const admin = await open(setting.admin, path);
  await tab(admin, 'Fixtures').click();
  await button(admin, /^Oak v Elm/).click();
  await box(admin, 'Shots for Oak').fill('15');
  await button(admin, 'Save').click();
  await expect(admin.getByRole('alert')).toHaveText('Enter the shots for both sides');
  await box(admin, 'Shots for Elm').fill('15');
  await button(admin, 'Save').click();

  for (const team of ['Elm', 'Oak']) await expectRow(bowler, team, '1= 1 0 1 0 15 15 0 1');
  await expectRow(bowler, 'Ash', '3= 0 0 0 0 0 0 0 0');
  await bowler.getByText('Oak drew with Elm 15–15').click();
  await expect(bowler.getByRole('heading', { name: 'Fixture', exact: true })).toBeVisible();
  await expect(button(bowler, 'Save')).toHaveCount(0);
  await button(bowler, 'League table').click();
  await expectRow(bowler, 'Oak', '1= 1 0 1 0 15 15 0 1');
});

test('a secretary creates a league on a phone, generates its fixtures and starts the next season', async ({
  open,
  setting,
}) => {
  const page = await open(setting.admin, '/leagues', { viewport: PHONE });
  await button(page, 'Create a league').click();
  await page.reload();
  await box(page, 'League name').fill('Pairs 2027');
  await button(page, 'Save league').click();
  await expect(page.getByRole('alert')).toHaveText('A league needs at least two teams');
  await box(page, 'Add teams').fill('1. Ash\n2. Elm\n\nOak\nYew\n ash ');
  await button(page, 'Save league').click();
  await expect(page.getByRole('alert')).toHaveText('“ash” is listed twice, as teams 1 and 5');
  await box(page, 'Team 5').fill('Fir');
  await button(page, 'Save league').click();

  await button(page, /Generate fixtures/).click();
  await page.getByRole('radio', { name: 'Once' }).click();
  await box(page, 'First date').fill('2027-05-03');
  await expect(page.getByText('10 fixtures in 5 rounds, from Mon 3 May to Mon 31 May 2027')).toBeVisible();
  await box(page, 'A date to skip (optional)').fill('2027-05-31');
  await button(page, 'Skip this date: Mon 10 May').click();
  await expect(page.getByText('to Mon 14 Jun 2027')).toBeVisible();
  await button(page, 'Add these fixtures').click();
  await expect(button(page, 'Enter results')).toBeVisible();

  await fromMenu(page, 'Start next season');
  await expect(box(page, 'League name')).toHaveValue('Pairs 2028');
  await button(page, 'Save league').click();
  await expect(page.getByRole('heading', { name: 'Pairs 2028' })).toBeVisible();
  await expectRow(page, 'Fir', '1= 0 0 0 0 0 0 0 0');
  expect((await setting.bowler.get(`/clubs/${setting.club.id}/leagues`)).items).toMatchObject([
    { name: 'Pairs 2028', fixtureCount: 0 },
    { name: 'Pairs 2027', fixtureCount: 10 },
  ]);
});

test("a night's results with rink points are typed from box to box and saved with one notice", async ({
  open,
  setting,
}) => {
  const night = [...NIGHT, { home: 'Pine', away: 'Fir' }, { home: 'Rowan', away: 'Lime' }];
  const teams = night.flatMap(({ home, away }) => [home, away]);
  const { path } = await newLeague(setting, { teams, scoring: 'entered' }, night);
  const before = (await setting.bowler.get('/notifications')).items.length;
  const page = await open(setting.admin, path);
  await button(page, 'Enter results').click();
  await choose(page, 'Not played? Oak v Elm', 'Postponed');
  await choose(page, 'Not played? Rowan v Lime', 'Conceded by Rowan');
  await box(page, 'Shots for Ash').focus();
  for (const figure of ['61', '2.5', '60', '3.5', '70', '6', '41', '0']) {
    await page.keyboard.type(figure);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByText('The side with fewer shots has more points')).toBeVisible();
  await button(page, 'Save results').click();

  await expectRow(page, 'Pine', '1 1 1 0 0 70 41 +29 6');
  await expectRow(page, 'Yew', '2 1 0 0 1 60 61 −1 3½');
  await expectRow(page, 'Lime', '4 1 1 0 0 0 0 0 2');
  expect((await setting.bowler.get('/notifications')).items).toHaveLength(before + 1);
});

test("the second of two admins sees the first's result and keeps what they typed", async ({
  open,
  setting,
}) => {
  const { path, fixtureIds } = await newLeague(setting, {}, NIGHT);
  const page = await open(setting.admin, `${path}/results`);
  await box(page, 'Shots for Oak').fill('21');
  await box(page, 'Shots for Elm').fill('9');
  for (const id of fixtureIds)
    await setting.admin.put(`/league-fixtures/${id}`, { homeShots: 5, awayShots: 6 });
  await button(page, 'Save results').click();
  await expect(page.getByRole('alert')).toContainText('Someone else has just changed this');
  await expect(page.getByText('Someone else has just saved: Elm beat Oak 6–5')).toBeVisible();
  await button(page, 'Save results').click();
  await tab(page, 'Table').click();
  await expectRow(page, 'Oak', '1 1 1 0 0 21 9 +12 2');
  await expectRow(page, 'Yew', '2 1 1 0 0 6 5 +1 2');
});

test("an editor in which nothing is typed takes up another admin's result", async ({ open, setting }) => {
  const { path, fixtureIds } = await newLeague(setting, {}, NIGHT);
  const page = await open(setting.admin, path);
  for (const [screen, homeShots] of [
    ['results', 5],
    [`fixtures/${fixtureIds[1]}`, 7],
  ]) {
    await page.goto(`${setting.admin.url}${path}/${screen}`);
    await box(page, 'Shots for Oak').waitFor();
    await setting.admin.put(`/league-fixtures/${fixtureIds[1]}`, { homeShots, awayShots: 6 });
    await expect(box(page, 'Shots for Oak')).toHaveValue(`${homeShots}`);
  }
  await box(page, 'Shots for Elm').fill('4');
  await button(page, 'Save').click();
  await expect(page.getByText(/Saved: Oak beat Elm 7.{1,3}4/)).toBeVisible();
});

test("results are entered for the date in view, and a late result is not a team's coming game", async ({
  open,
  setting,
}) => {
  const { path } = await newLeague(setting, {}, [
    { home: 'Oak', away: 'Elm', date: '2020-05-04' },
    { home: 'Oak', away: 'Ash', date: '2020-05-11' },
    { home: 'Oak', away: 'Yew', date: '2120-05-06' },
  ]);
  const page = await open(setting.admin, `${path}?view=fixtures&date=2020-05-04`);
  await button(page, 'Enter results').click();
  await expect(box(page, 'Shots for Elm')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Table').click();
  await button(page, 'Oak').click();
  await expect(page.getByRole('main')).toContainText(
    /Coming games.*Yew.*Postponed or awaiting a result.*Elm.*Ash/,
  );
});

test('a fixture is added, postponed, rearranged and deleted, and the history says so', async ({
  open,
  setting,
}) => {
  const { path } = await newLeague(setting);
  const page = await open(setting.admin, `${path}?view=fixtures`, { viewport: PHONE });
  await button(page, /Add a fixture/).click();
  await choose(page, 'Home team: Choose', 'Oak');
  await choose(page, 'Away team: Choose', 'Oak');
  await box(page, 'Date').fill('2027-05-03');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText("Oak can't play itself");
  await choose(page, 'Away team: Oak', 'Elm');
  await button(page, 'Save').click();

  await button(page, 'Oak v Elm, Mon 3 May').click();
  await choose(page, /^Not played/, 'Postponed');
  await button(page, 'Save').click();
  await button(page, 'Oak v Elm on Mon 3 May is postponed').click();
  await box(page, 'Date').fill('2027-05-08');
  await button(page, 'Save').click();
  await button(page, 'Oak v Elm, Sat 8 May').click();
  await button(page, 'Delete fixture').click();
  await button(page, 'Delete').click();

  await fromMenu(page, 'History');
  for (const line of ['Fixture removed: Oak v Elm, Sat 8 May', 'Rearranged: Oak v Elm, Sat 8 May']) {
    await expect(page.getByText(line, { exact: true })).toBeVisible();
  }
});

test('teams are renamed, docked points and removed, and "my team" is remembered throughout', async ({
  open,
  setting,
}) => {
  const { path } = await newLeague(
    setting,
    {},
    NIGHT.map((game) => ({ ...game, homeShots: 20, awayShots: 11 })),
  );
  const page = await open(setting.admin, path);
  await button(page, 'Oak').click();
  await expect(page.getByRole('img', { name: 'Recent form: won' })).toBeVisible();
  await button(page, 'Make this my team').click();
  await button(page, 'Back').click();

  await fromMenu(page, 'Deductions and bonuses');
  await choose(page, 'Team: Choose', 'Oak');
  await box(page, 'Points').fill('0.5');
  await box(page, 'Reason').fill('Late card');
  await button(page, 'Add to the table').click();
  await expect(box(page, 'Reason')).toHaveValue('');
  await button(page, 'Back').click();

  await fromMenu(page, 'Edit league');
  await box(page, 'Team 3').fill('Royal Oak');
  await button(page, 'Remove Ash').click();
  await button(page, 'Save league').click();
  await expect(page.getByRole('dialog')).toContainText('Ash beat Yew 20–11');
  await button(page, 'Strike out').click();
  await expectRow(page, 'Yew', '2 0 0 0 0 0 0 0 0');

  await page.reload();
  await expectRow(page, 'Royal Oak, my team', '1 1 1 0 0 20 11 +9 1½');
  await expect(page.getByText('* Royal Oak: ½ point deducted (Late card)')).toBeVisible();
});

test('a pasted list is put right through its preview, and the export reads back as nothing new', async ({
  open,
  setting,
}) => {
  const { path } = await newLeague(setting);
  const page = await open(setting.admin, path);
  const list = 'Date\tHome\tAway\tScore\nMon 3 May\tOak\tElm\t20-11\nMon 10 May\tAsh\tYou\t';
  await button(page, /Import fixtures/).click();
  await box(page, 'Paste from a spreadsheet').fill(list);
  await box(page, 'Year').fill('2027');
  await button(page, 'Preview').click();
  await expect(page.getByText('Line 3: “You” is not a team in this league')).toBeVisible();
  await box(page, 'Paste from a spreadsheet').fill(list.replace('You', 'Yew'));
  await button(page, 'Check again').click();
  await button(page, 'Import 2 fixtures').click();
  await expectRow(page, 'Oak', '1 1 1 0 0 20 11 +9 2');

  const fetched = async (entry) =>
    (await Promise.all([page.waitForEvent('download'), fromMenu(page, entry)]))[0].path();
  expect(await readFile(await fetched('Print'), 'latin1')).toMatch(/^%PDF/);
  const csv = await fetched('Export');
  await fromMenu(page, 'Import fixtures');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a CSV or xlsx file').click(),
  ]);
  await chooser.setFiles(csv);
  await expect(button(page, 'Remove the file')).toBeVisible();
  await button(page, 'Preview').click();
  await expect(page.getByText('2 already there')).toBeVisible();
  await expect(button(page, /^Import \d/)).toHaveCount(0);
});

test('a league is deleted and restored', async ({ open, setting }) => {
  const { path } = await newLeague(setting);
  const page = await open(setting.admin, path);
  await fromMenu(page, 'Delete league');
  await button(page, 'Delete league').click();
  await expect(page.getByText('Your club has nothing published yet')).toBeVisible();
  await page.goto(`${setting.admin.url}/settings/deleted`);
  await button(page, 'Restore Monday Triples').click();
  await expect(page.getByText('Monday Triples restored')).toBeVisible();
  await page.goto(`${setting.admin.url}/leagues`);
  await expect(button(page, /Monday Triples.*4 teams/)).toBeVisible();
});

test('every figure of the table is in view at 360 px, in large text and on a desktop', async ({
  open,
  setting,
}) => {
  const long = 'Llanfairpwllgwyngyllgogerychwyrndrobwll Royal British Legion B';
  const rout = { home: long, away: 'Oak', homeShots: 99, awayShots: 1, homePoints: 7.5, awayPoints: 0 };
  const { path } = await newLeague(
    setting,
    { teams: [long, 'Oak'], scoring: 'entered' },
    Array(25).fill(rout),
  );
  for (const [viewport, fontSize] of [
    [PHONE, 16],
    [PHONE, 32],
    [DESKTOP, 16],
  ]) {
    const page = await open(setting.bowler, path, { viewport });
    await page.addInitScript(
      `addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '${fontSize}px'))`,
    );
    await page.reload();
    await expect(rowOf(page, long)).toContainText(/2475.*\+2450.*187½/);
    const spilt = await page
      .getByRole('table')
      .evaluate((table) =>
        [...table.querySelectorAll('[role=cell], [role=rowheader]')]
          .filter(
            (cell) =>
              cell.scrollWidth > cell.clientWidth + 1 ||
              cell.getBoundingClientRect().right > table.getBoundingClientRect().right,
          )
          .map((cell) => cell.textContent),
      );
    expect(spilt).toEqual([]);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
});

test('4,032 fixtures open on the next date with only a few of them drawn, and any date can be reached', async ({
  open,
  setting,
}) => {
  const { path } = await newLeague(setting, { teams: numberedTeams(64) });
  await setting.admin.post(`${path}/generate`, { cycles: 2, firstDate: '2027-05-03', daysBetween: 7 });
  const page = await open(setting.bowler, '/leagues', { viewport: PHONE });
  await page.clock.setFixedTime('2027-05-12T12:00Z');
  await button(page, /Monday Triples/).click();
  await tab(page, 'Fixtures').click();
  await expect(page.getByRole('heading', { name: 'Mon 17 May' })).toBeInViewport();
  expect(await button(page, /^Team \d+ v /).count()).toBeLessThan(100);

  await button(page, 'Earlier date').click();
  await expect(page.getByRole('heading', { name: 'Mon 10 May' })).toBeInViewport();
  await choose(page, /choose another date/, 'Mon 24 Sep 2029');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Mon 24 Sep' })).toBeInViewport();
  await expect(button(page, 'Later date')).toBeDisabled();
});
