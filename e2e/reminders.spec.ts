import { DESKTOP } from '../tools/browser';
import { publishedFixtures } from '../tools/fixtureLists';
import { button } from './support/find';
import { expect, test } from './support/test';

test('in a browser a reminder rings while the app is open, follows its game, and can be deleted', async ({
  open,
  setting,
}) => {
  const list = await publishedFixtures(setting, [{ date: '2097-05-09', opponent: 'Oakfield' }]);
  const path = `/fixture-lists/${list.id}`;
  const page = await open(setting.bowler, path);
  await page.clock.install({ time: '2097-05-09T12:00+01:00' });
  await button(page, 'Remind me: Oakfield').click();
  await expect(button(page, 'Reminder set: Oakfield')).toBeVisible();

  await page.goto(`${setting.bowler.url}/settings`);
  await page.getByRole('button', { name: 'Reminders Set for 1 game' }).click();
  await expect(page.getByText('alerts show only while this app is open')).toBeVisible();
  await setting.admin.put(`${path}/rows/${list.rows[0].id}`, { ...list.rows[0], time: '13:30' });
  const deleteButton = button(page, 'Delete reminder: Oakfield, Thu 9 May, 1.30pm');
  await expect(deleteButton).toBeVisible();
  await page.clock.fastForward('31:00');
  await expect(page.getByRole('log')).toContainText('Thu 9 May, starts at 1.30pm');

  await deleteButton.click();
  await expect(page.getByText('No reminders set')).toBeVisible();
});

test('reminders set in two tabs are both kept', async ({ open, setting }) => {
  const list = await publishedFixtures(setting, [{ date: '2097-05-09' }, { date: '2097-05-10' }]);
  const first = await open(setting.bowler, `/fixture-lists/${list.id}`);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await button(second, 'Remind me: Opponent 1').click();
  await expect(button(first, 'Reminder set: Opponent 1')).toBeVisible();
  await button(first, 'Remind me: Opponent 2').click();
  await second.goto(`${setting.bowler.url}/reminders`);
  await expect(second.getByRole('button', { name: 'Delete reminder' })).toHaveCount(2);
});

test('the sidebar marks the tab that Reminders and Archive belong to', async ({ open, setting }) => {
  const page = await open(setting.bowler, '/reminders', { viewport: DESKTOP });
  const marked = page.getByRole('navigation').locator('[aria-current=page]');
  await expect(marked).toHaveAccessibleName('Fixtures');
  await page.goto(`${setting.bowler.url}/archive`);
  await expect(marked).toHaveAccessibleName('Scorecards');
});
