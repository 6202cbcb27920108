import { PNG } from 'pngjs';
import { signIn } from '../tools/browser';
import { finishedCard, squiggle } from '../tools/scorecards';
import { button } from './support/find';
import { expect, test } from './support/test';

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const cardsOf = async ({ admin, club }) => (await admin.get(`/clubs/${club.id}/scorecards`)).items;
const SENT = /\/scorecards\/[A-Z2-9]{6}$/;

async function loseSignal(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await page.context().setOffline(true);
}

async function keepCard(page, ...ends) {
  await button(page, 'New card').click();
  await page.getByLabel('Player', { exact: true }).fill('Ann');
  await page.getByLabel('Opponent', { exact: true }).fill('Bob');
  await page.getByLabel('Competition', { exact: true }).fill('Club Singles');
  await button(page, 'Start card').click();
  for (const end of ends) await button(page, end).click();
  await expect(page.getByRole('heading', { name: `End ${ends.length + 1}` })).toBeVisible();
}

async function sendUnsigned(page) {
  await keepCard(page, '3 shots to Ann');
  await button(page, 'Finish').click();
  await button(page, 'Send without signing').click();
}

/** Draws a line across the middle half of the pad. */
async function sign(page, side) {
  const pad = page.getByRole('img', { name: `Signature pad for ${side}` });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + (width * 3) / 4, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance 7: five ends recorded offline are queued, then uploaded with a key on reconnecting', async ({
  open,
  setting,
}) => {
  const page = await open(setting.bowler, '/scorecards');
  await expect(button(page, 'New card')).toBeVisible();
  await loseSignal(page);
  await keepCard(
    page,
    '3 shots to Ann',
    '1 shot to Bob',
    '8 shots to Ann',
    '2 shots to Bob',
    '1 shot to Ann',
  );
  await button(page, 'Finish').click();
  await expect(shown(page, 'Ann beat Bob 12–3 after 5 ends')).toBeVisible();
  await expect(shown(page, /anyone signed in to this app can see it, signatures included/)).toBeVisible();
  await sign(page, 'Ann');
  await button(page, 'Send').click();
  await expect(shown(page, /Waiting to send.*when you have a signal/)).toBeVisible();
  await page.reload();
  await expect(shown(page, /Waiting to send/)).toBeVisible();
  expect(await cardsOf(setting)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page).toHaveURL(SENT);
  const [{ key }] = await cardsOf(setting);
  await expect(page.getByText(key, { exact: true })).toBeVisible();
  const card = await setting.admin.get(`/scorecards/${key}`);
  expect(card).toMatchObject({ totalA: 12, totalB: 3, signatureB: null });

  const { width, data } = PNG.sync.read(Buffer.from(card.signatureA, 'base64'));
  const isInked = (x, y) => data[4 * (y * width + x)] < 128;
  expect([100, 160, 440, 500].map((x) => isInked(x, 120))).toEqual([false, true, true, false]);
  expect(isInked(300, 60)).toBe(false);
});

test('acceptance 8: a sent card is found in the archive by its competition, and opens with no network', async ({
  open,
  setting,
}) => {
  const other = await setting.admin.post(
    '/scorecards',
    finishedCard(setting.club.id, { competitionName: 'Veterans Cup' }),
  );
  const page = await open(setting.bowler, `/scorecards/${other.key}`);
  await expect(page.getByRole('heading', { name: 'Veterans Cup' })).toBeVisible();
  await button(page, 'Back').click();
  await keepCard(page, '4 shots to Bob');
  await button(page, 'Finish').click();
  await sign(page, 'Bob');
  await button(page, 'Send').click();
  await expect(page).toHaveURL(SENT);

  await loseSignal(page);
  await page.goto(`${setting.bowler.url}/archive`);
  await expect(shown(page, '2 cards')).toBeVisible();
  await page.getByLabel('Search').fill('club SINGLES');
  await expect(shown(page, '1 card')).toBeVisible();
  await button(page, /Club Singles/).click();
  await expect(page.getByRole('cell', { name: 'Bob 4, total 4' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Signature for Bob' }).first()).toBeVisible();
});

test('a card in play survives the app being closed, and its ends and names can be put right', async ({
  open,
  setting,
}) => {
  const first = await open(setting.bowler, '/scorecards');
  await keepCard(first, '2 shots to Ann', '7 shots to Bob');
  const page = await first.context().newPage();
  await first.close();
  await page.goto(`${setting.bowler.url}/scorecards`);
  await button(page, /In play/).click();
  await button(page, 'Undo last end').click();
  await button(page, '1 shot to Bob').click();
  await button(page, 'More').click();
  await button(page, /Change names/).click();
  await page.getByLabel('Opponent', { exact: true }).fill('Rob');
  await button(page, 'Save').click();
  await expect(page.getByRole('cell')).toHaveText(['22', '–0', '–2', '11']);
  await expect(shown(page, 'Last end: 1 to Rob')).toBeVisible();

  await button(page, 'More').click();
  await button(page, /Discard/).click();
  await button(page, 'Discard card').click();
  await expect(button(page, 'New card')).toBeVisible();
  await expect(button(page, /In play/)).toBeHidden();
});

test('two tabs on one card lose no end', async ({ open, setting }) => {
  const page = await open(setting.bowler, '/scorecards');
  await keepCard(page);
  const second = await page.context().newPage();
  await second.goto(page.url());
  await button(second, '2 shots to Ann').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain('endNo');
  await button(page, '3 shots to Ann').click();
  await expect(page.getByRole('cell', { name: 'Ann 3, total 5' })).toBeVisible();
});

test('neither a Wi-Fi sign-in page nor a lost reply loses a card or makes a second one', async ({
  open,
  setting,
}) => {
  const page = await open(setting.bowler, '/scorecards', { serviceWorkers: 'block' });
  await page.route('**/api/scorecards', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Welcome' }),
  );
  await sendUnsigned(page);
  await expect(shown(page, /Waiting to send.*Something other than the server/)).toBeVisible();

  await page.route('**/api/scorecards', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Send now').click();
  await expect(shown(page, /Waiting to send.*can't be reached/)).toBeVisible();
  const [{ key }] = await cardsOf(setting);

  await page.unrouteAll();
  await button(page, 'Send now').click();
  await expect(page).toHaveURL(new RegExp(`/scorecards/${key}$`));
  expect(await cardsOf(setting)).toHaveLength(1);
});

test('a queued card waits for its own account when another signs in', async ({ open, setting }) => {
  const { admin, bowler } = setting;
  const page = await open(bowler, '/scorecards', { serviceWorkers: 'block' });
  async function changeTo(member) {
    await page.goto(`${member.url}/settings`);
    await button(page, 'Sign out').click();
    await expect(page).toHaveURL(/\/sign-in$/);
    await page.unrouteAll();
    await signIn(page, member, '/scorecards');
  }
  await page.route('**/api/scorecards', (route) => route.abort());
  await sendUnsigned(page);
  await expect(shown(page, /Waiting to send/)).toBeVisible();

  await changeTo(admin);
  await expect(shown(page, 'Your club has nothing published yet')).toBeVisible();
  await expect(shown(page, 'Your unsent cards')).toBeHidden();
  expect(await cardsOf(setting)).toEqual([]);

  await changeTo(bowler);
  await button(page, /Club Singles.*Key/).click();
  await expect(shown(page, /Sent to .* by Test Bowler/)).toBeVisible();
});

test('a card that the server refuses stays, says why, and can be sent once that is put right', async ({
  open,
  setting,
}) => {
  const { bowler, club } = setting;
  const page = await open(bowler, '/scorecards');
  await keepCard(page, '3 shots to Ann');
  await button(page, 'Finish').click();
  await sign(page, 'Ann');
  await bowler.delete(`/clubs/${club.id}/follow`);
  await button(page, 'Send').click();
  await expect(shown(page, `Not sent. Follow ${club.name} before sending it a card.`)).toBeVisible();

  await bowler.put(`/clubs/${club.id}/follow`);
  await page.reload();
  await button(page, 'Send now').click();
  await expect(page.getByRole('img', { name: 'Signature for Ann' }).first()).toBeVisible();
});

test('Open by key keeps a card in the archive until it is deleted', async ({ open, setting }) => {
  const { key } = await setting.admin.post(
    '/scorecards',
    finishedCard(setting.club.id, { signatureA: squiggle() }),
  );
  const page = await open(setting.bowler, '/archive');
  await button(page, 'Open by key').click();
  for (const [typed, message] of [
    ['10OI', 'never has 0, O, 1 or I'],
    ['zzzzzz', 'No card has the key ZZZZZZ'],
  ]) {
    await page.getByLabel("The card's key").fill(typed);
    await button(page, 'Open card').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await page.getByLabel("The card's key").fill(key.toLowerCase());
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Club Singles' })).toBeVisible();
  await expect(button(page, 'More')).toBeHidden();

  await button(page, 'Back').click();
  await page.getByLabel('Search').fill('8th may');
  await button(page, `Delete card ${key}`).click();
  await button(page, 'Delete card').click();
  await expect(shown(page, 'No card matches')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Your archive is empty')).toBeVisible();
});

test("the club's list gains new cards as they come, reaches older ones, and an admin can remove one", async ({
  open,
  setting,
}) => {
  const send = (details) => setting.bowler.post('/scorecards', finishedCard(setting.club.id, details));
  await send({ competitionName: 'Opening Day' });
  await Promise.all(Array.from({ length: 29 }, () => send()));
  const page = await open(setting.admin, '/scorecards');
  await expect(button(page, /Opening Day/)).toBeVisible();
  await send({ competitionName: 'Closing Day' });
  await expect(button(page, /Closing Day.*Key/)).toBeVisible();

  await button(page, 'Show older').click();
  await button(page, /Opening Day/).click();
  await expect(page.getByRole('heading', { name: 'Opening Day' })).toBeVisible();
  await button(page, 'More').click();
  await button(page, /Remove from the club/).click();
  await button(page, 'Remove card').click();
  await expect(button(page, /Closing Day.*Key/)).toBeVisible();
  await expect(button(page, /Opening Day/)).toBeHidden();
});
