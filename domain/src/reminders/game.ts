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
