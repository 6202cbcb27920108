import { type Href, Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import type { Club } from '@bowls/domain/clubs';
import { useChosenClub, useIsAdmin, useMyClubs } from '@/hooks/useClubs';
import { NotLoaded } from '../common/Loaded';
import { AdminsOnly } from './ItemGate';
import { Screen } from './Screen';

interface Props {
  title: string;
  parent?: Href;
  adminOnly?: boolean;
  /** Draws the whole `Screen`. */
  children: (club: Club) => ReactNode;
}

/** For screens about the chosen club. A member who follows none is sent to pick one. */
export function ClubGate({ title, parent, adminOnly, children }: Props) {
  const query = useMyClubs();
  const club = useChosenClub();
  const isAdmin = useIsAdmin(club?.id);

  if (club && (isAdmin || !adminOnly)) return children(club);
  if (!club && query.isSuccess && !query.isFetching) return <Redirect href="/clubs" />;
  return (
    <Screen title={title} parent={parent}>
      {club ? <AdminsOnly /> : <NotLoaded query={query} />}
    </Screen>
  );
}
