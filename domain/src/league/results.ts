import type { FixtureDetails, Side } from './schemas';

export type Verdict = 'won' | 'drawn' | 'lost';

export const otherSide = (side: Side) => (side === 'home' ? 'away' : 'home');

/** Whether it counts in the table. */
export const hasResult = ({ status }: Pick<FixtureDetails, 'status'>) =>
  status === 'played' || status === 'conceded';

export const isStillToPlay = ({ status }: FixtureDetails) => status === 'scheduled' || status === 'postponed';

/** How it went for one side, or null if it counts for nothing. */
export function verdictFor(fixture: FixtureDetails, side: Side): Verdict | null {
  if (fixture.status === 'conceded') return fixture.concededBy === side ? 'lost' : 'won';
  if (fixture.status !== 'played') return null;
  const homeLead = (fixture.homeShots ?? 0) - (fixture.awayShots ?? 0);
  if (homeLead === 0) return 'drawn';
  return homeLead > 0 === (side === 'home') ? 'won' : 'lost';
}

export const winningSide = (fixture: FixtureDetails) =>
  (['home', 'away'] as const).find((side) => verdictFor(fixture, side) === 'won');

type Figures = Pick<FixtureDetails, `${Side}${'Shots' | 'Points'}`>;

/** Rink points can favour the side with fewer shots, but so can a slip of the thumb. */
export function pointsWarning({ homeShots, awayShots, homePoints, awayPoints }: Figures) {
  if (homeShots === null || awayShots === null || homePoints === null || awayPoints === null)
    return undefined;
  return (homeShots - awayShots) * (homePoints - awayPoints) < 0
    ? 'The side with fewer shots has more points. If that is right, save it as it is.'
    : undefined;
}
