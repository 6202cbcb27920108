import { type ComponentProps, useState } from 'react';
import { type League, USUAL_SCHEME } from '@bowls/domain/league';
import { newId } from '@/lib/ids';
import { api } from '@/services/api';
import { ClubGate } from '../shell/ClubGate';
import { type FormEdit, LeagueForm } from './LeagueForm';

const BLANK = { name: '', roster: [], ...USUAL_SCHEME };

export function NewLeaguePage() {
  const screen = { title: 'Create league', parent: '/leagues' } as const;
  return (
    <ClubGate {...screen} adminOnly>
      {(club) => <NewLeague {...screen} subtitle={club.name} clubId={club.id} start={BLANK} />}
    </ClubGate>
  );
}

export function NewLeague({
  clubId,
  ...form
}: Omit<ComponentProps<typeof LeagueForm>, 'save'> & { clubId: string }) {
  // One id for every attempt, so that trying again after a lost reply makes no second league.
  const [id] = useState(newId);
  return (
    <LeagueForm {...form} save={(edit: FormEdit) => api.put<League>(`/leagues/${id}`, { ...edit, clubId })} />
  );
}
