import { type ComponentProps, useState } from 'react';
import type { League } from '@bowls/domain/league';
import { newId } from '@/lib/ids';
import { api } from '@/services/api';
import { LeagueForm } from './LeagueForm';

type Props = Omit<ComponentProps<typeof LeagueForm>, 'save'> & { clubId: string };

export function NewLeagueForm({ clubId, ...form }: Props) {
  // One id for every attempt, so that trying again after a lost reply makes no second league.
  const [id] = useState(newId);
  return <LeagueForm {...form} save={(edit) => api.put<League>(`/leagues/${id}`, { ...edit, clubId })} />;
}
