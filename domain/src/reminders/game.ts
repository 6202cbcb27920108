import { subDays } from 'date-fns/subDays';
import { clubClock, clubInstant } from '../common';

// A game that is rained off is often given its new date some days later, and its reminder should follow.
const DAYS_KEPT_AFTER = 14;

/** Whatever a member can be reminded of. Its date and time are on the club's clock. */
export interface Game {
  type: 'tie' | 'leagueFixture' | 'fixture';
  id: string;
  /** The competition, league or fixture list that holds it. */
  itemId: string;
  /** Who is playing. */
  title: string;
  /** In what, and where. */
  detail: string;
  date: string;
  time: string | null;
  timeZone: string;
  link: string;
  /** The date is the last on which it may be played, not one that has been agreed. */
  isDeadline?: boolean;
}

/** A game with no time lasts all its day. */
export const hasStarted = ({ date, time, timeZone }: Game, now: Date) =>
  time ? clubInstant(date, time, timeZone) <= now : date < clubClock(now, timeZone).date;

export const isLongGone = (game: Game, now: Date) => hasStarted(game, subDays(now, DAYS_KEPT_AFTER));

const startKey = ({ date, time }: Game) => `${date} ${time ?? ''}`;

export const inStartOrder = (games: Game[]) =>
  [...games].sort((a, b) => startKey(a).localeCompare(startKey(b)));

export const stillToCome = (games: Game[], now: Date) =>
  inStartOrder(games.filter((game) => !hasStarted(game, now)));
