import type { Fixture, LeagueSettings } from '@bowls/domain/league';

export type FixtureRow = Omit<Fixture, 'home' | 'away'> & { homeId: string; awayId: string };

declare module '../tables' {
  interface Tables {
    leagues: { id: string } & Pick<LeagueSettings, 'pointsWin' | 'pointsDraw' | 'scoring'>;
    leagueTeams: { leagueId: string; id: string; name: string; place: number };
    leagueAdjustments: { leagueId: string; place: number; teamId: string; points: number; reason: string };
    leagueFixtures: FixtureRow;
  }
}
