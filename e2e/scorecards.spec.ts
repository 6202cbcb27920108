import { PNG } from 'pngjs';
import { signIn } from '../tools/browser';
import { newClub } from '../tools/client';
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
  await button(page, 'Send').click();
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

test('with no service worker, a card can still be kept and signed once the signal has gone', async ({
  open,
  setting,
}) => {
  const page = await open(setting.bowler, '/scorecards', { serviceWorkers: 'block' });
  const fetched = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  for (const script of ['DetailsPages', 'OwnCardPage', 'SignPage'])
    await expect.poll(fetched).toContain(script);
  await page.context().setOffline(true);
  await sendUnsigned(page);
  await expect(shown(page, /Waiting to send/)).toBeVisible();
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
  await expect(page.getByRole('log')).toContainText('End 2 undone: 7 to Bob');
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

test('two tabs on one card show the same score, lose no end, and both follow it to its key', async ({
  open,
  setting,
}) => {
  const page = await open(setting.bowler, '/scorecards');
  await keepCard(page);
  const second = await page.context().newPage();
  await second.goto(page.url());
  await button(second, '2 shots to Ann').click();
  await expect(shown(page, 'Last end: 2 to Ann')).toBeVisible();
  await page.bringToFront();
  await button(page, '3 shots to Ann').click();
  await expect(page.getByRole('cell', { name: 'Ann 3, total 5' })).toBeVisible();

  await button(page, 'Finish').click();
  await sign(page, 'Ann');
  await button(page, 'Send').click();
  for (const tab of [page, second])
    await expect(tab.getByRole('img', { name: 'Signature for Ann' }).first()).toBeVisible();
  expect(await cardsOf(setting)).toHaveLength(1);
});

test('a finger signs without scrolling the page', async ({ open, setting }) => {
  const viewport = { width: 360, height: 560 };
  const page = await open(setting.bowler, '/scorecards', { hasTouch: true, viewport });
  await keepCard(page, '3 shots to Ann');
  await button(page, 'Finish').click();
  const pad = page.getByRole('img', { name: 'Signature pad for Ann' });
  await pad.hover();
  const before = await pad.boundingBox();
  const screen = await page.context().newCDPSession(page);
  for (const [step, type] of ['touchStart', 'touchMove', 'touchMove', 'touchMove'].entries()) {
    const touchPoints = [{ x: before.x + 100, y: before.y + 100 - 30 * step }];
    await screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => pad.locator('path').evaluate((ink) => ink.getBBox().height)).toBeGreaterThan(150);
  expect(await pad.boundingBox()).toEqual(before);
});

test('a second tap where Finish was does not send the card unsigned', async ({ open, setting }) => {
  const page = await open(setting.bowler, '/scorecards');
  await keepCard(page, '3 shots to Ann');
  const { x, y, width, height } = await button(page, 'Finish').boundingBox();
  await button(page, 'Finish').click();
  await expect(button(page, 'Send')).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  await button(page, 'Cancel').click();
  await expect(page.getByRole('img', { name: 'Signature pad for Ann' })).toBeVisible();
  expect(await cardsOf(setting)).toEqual([]);
});

test('a card whose club is deleted can still be found, and sent to another club', async ({
  open,
  setting,
}) => {
  const { admin, bowler, club } = setting;
  const other = await newClub(bowler.url);
  const page = await open(bowler, '/scorecards');
  await keepCard(page, '3 shots to Ann');
  await admin.delete(`/clubs/${club.id}`);
  await page.goto(`${bowler.url}/scorecards`);
  await expect(page).toHaveURL(/\/clubs$/);
  await button(page, /In play/).click();
  await button(page, 'Finish').click();
  await sign(page, 'Ann');
  await button(page, 'Send').click();
  await expect(shown(page, /^Not sent. That club can't be found/)).toBeVisible();

  await bowler.put(`/clubs/${other.club.id}/follow`);
  await button(page, 'Change card').click();
  await button(page, 'Change it').click();
  await page.getByRole('radio', { name: other.club.name }).click();
  await button(page, 'Save').click();
  await button(page, 'Finish').click();
  await sign(page, 'Ann');
  await button(page, 'Send').click();
  await expect(page).toHaveURL(SENT);
  expect(await cardsOf(other)).toMatchObject([{ totalA: 3 }]);
});

test('in a full browser a sent card gives its key, and moves to the archive once there is room', async ({
  open,
  setting,
}) => {
  const page = await open(setting.bowler, '/scorecards');
  await keepCard(page, '3 shots to Ann');
  await button(page, 'Finish').click();
  await button(page, 'Send').click();
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // Half as much may fit.
      }
    }
  });
  await button(page, 'Send without signing').click();
  await expect(shown(page, /The club has this card, and its key is [A-Z2-9]{6}/)).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await page.reload();
  await expect(page).toHaveURL(SENT);
  expect(await cardsOf(setting)).toHaveLength(1);
});

test('a score is never split between lines', async ({ open, setting }) => {
  const page = await open(setting.bowler, '/scorecards');
  await keepCard(page, '8 shots to Ann', '8 shots to Bob', '8 shots to Ann', '8 shots to Bob');
  await button(page, 'Finish').click();
  const linesOfScore = await page
    .getByRole('heading', { name: 'Ann drew with Bob 16–16' })
    .evaluate((heading) => {
      const score = document.createRange();
      score.selectNodeContents(heading.querySelector('span'));
      return Array.from({ length: 200 }, (_, extra) => {
        heading.style.width = `${100 + extra}px`;
        return score.getClientRects().length;
      });
    });
  expect(new Set(linesOfScore)).toEqual(new Set([1]));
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
  async function changeTo(member, ...answers) {
    await page.goto(`${member.url}/settings`);
    for (const name of ['Sign out', ...answers]) await button(page, name).click();
    await expect(page).toHaveURL(/\/sign-in$/);
    await page.unrouteAll();
    await signIn(page, member, '/scorecards');
  }
  await page.route('**/api/scorecards', (route) => route.abort());
  await sendUnsigned(page);
  await expect(shown(page, /Waiting to send/)).toBeVisible();

  await changeTo(admin, 'Sign out anyway');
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
