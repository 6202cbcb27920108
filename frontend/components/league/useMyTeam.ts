import { router } from 'expo-router';
import type { League } from '@bowls/domain/league';
import { remember, useRemembered } from '@/store/remembered';

const key = (league: League) => `myTeam|${league.id}`;

/** The name of the member's own team. Its id is what is kept, so a rename does not lose it. */
export function useMyTeam(league: League) {
  const teamId = useRemembered<string>(key(league));
  return league.roster.find(({ id }) => id === teamId)?.name;
}

export const chooseMyTeam = (league: League, teamId: string | undefined) => remember(key(league), teamId);

export const openTeam = (league: League, team: string) =>
  router.push(`/leagues/${league.id}/teams/${league.roster.find(({ name }) => name === team)?.id}`);
