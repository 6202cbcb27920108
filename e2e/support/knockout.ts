import { button } from './find';
import { expect } from './test';

export const tieCard = (page, number) => page.getByRole('button', { name: new RegExp(`^Tie ${number}\\b`) });
export const roundTab = (page, name) => page.getByRole('tab', { name, exact: true });
export const scoreBoxes = (page) => page.getByLabel(/^Score for/);

export async function typeScore(page, a, b) {
  await scoreBoxes(page).first().fill(String(a));
  await scoreBoxes(page).last().fill(String(b));
}

export async function fromMenu(page, title) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
}

export async function startCompetition(page, entrants) {
  await button(page, 'Create a competition').click();
  await page.getByLabel('Name', { exact: true }).fill('Club Singles');
  await page.getByLabel('Entrants', { exact: true }).fill(entrants.join('\n'));
}

/** The text is on the screen in front, and not only on one behind it. */
export const expectShown = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
