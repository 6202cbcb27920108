import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { clubClock, missing } from '@bowls/domain/common';
import type { League } from '@bowls/domain/league';
import { EmptyState } from '../common/EmptyState';
import type { Loading } from '../common/Loaded';
import { ItemGate } from '../shell/ItemGate';
import { Screen, type ScreenProps } from '../shell/Screen';

export interface LeagueProps {
  league: League;
  query: Loading<League>;
}

/** Draws `page` once the league in the address has loaded. */
export function LeagueGate({
  page: Page,
  adminOnly,
}: {
  page: (props: LeagueProps) => ReactNode;
  adminOnly?: boolean;
}) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemGate<League> kind="league" parent="/leagues" adminOnly={adminOnly}>
      {(league, query) => <Page key={id} league={league} query={query} />}
    </ItemGate>
  );
}

/** A screen that belongs to a league, and goes back to it. */
export function LeagueScreen({ league, ...screen }: ScreenProps & { league: League }) {
  return <Screen subtitle={league.name} parent={`/leagues/${league.id}`} {...screen} />;
}

export function Missing({ league, thing }: { league: League; thing: string }) {
  return (
    <LeagueScreen league={league} title="Not found">
      <EmptyState icon="search-off" title="Nothing to show" message={missing(thing).message} />
    </LeagueScreen>
  );
}

export const todayIn = ({ timeZone }: League) => clubClock(new Date(), timeZone).date;

export const teamOptions = ({ teams }: League) => teams.map((team) => ({ value: team, label: team }));
