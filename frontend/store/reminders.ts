import type { Game } from '@bowls/domain/reminders';
import { recall, remember, useRemembered } from './remembered';

const NAME = 'reminders';
const NONE: Game[] = [];

/** The games that this account has asked, on this device, to be reminded of. */
export const useReminders = () => useRemembered<Game[]>(NAME) ?? NONE;

export const changeReminders = (change: (games: Game[]) => Game[]) =>
  remember(NAME, change(recall<Game[]>(NAME) ?? NONE));

export const addReminder = (game: Game) =>
  changeReminders((games) => [...games.filter(({ id }) => id !== game.id), game]);

export const removeReminder = (game: Game) =>
  changeReminders((games) => games.filter(({ id }) => id !== game.id));
