import type { Game } from '@bowls/domain/reminders';
import { recall, remember, shareBetweenTabs, useRemembered } from './remembered';

const NAME = 'reminders';
const NONE: Game[] = [];

shareBetweenTabs(NAME);

/** The games that this account has asked, on this device, to be reminded of. */
export const useReminders = () => useRemembered<Game[]>(NAME) ?? NONE;

export const currentReminders = () => recall<Game[]>(NAME) ?? NONE;

export function changeReminders(change: (games: Game[]) => Game[]) {
  const games = change(currentReminders());
  if (JSON.stringify(games) !== JSON.stringify(currentReminders())) remember(NAME, games);
}

export const addReminder = (game: Game) =>
  changeReminders((games) => [...games.filter(({ id }) => id !== game.id), game]);

export const removeReminder = (game: Game) =>
  changeReminders((games) => games.filter(({ id }) => id !== game.id));
