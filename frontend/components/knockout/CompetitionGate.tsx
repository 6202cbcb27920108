import type { ReactNode } from 'react';
import { itemPath } from '@bowls/domain/items';
import type { Competition } from '@bowls/domain/knockout';
import { appPath } from '@/lib/navigation';
import { ItemGate } from '../shell/ItemGate';

export const competitionPath = (id: string, rest = '') => itemPath('competition', id) + rest;

/** The competition's screen, or one under it such as "/dates". */
export const competitionHref = (id: string, rest?: string) => appPath(competitionPath(id, rest));

export interface Opened {
  competition: Competition;
  refetch: () => Promise<unknown>;
}

/** For an admin's screens under a competition. */
export function CompetitionGate({ children }: { children: (opened: Opened) => ReactNode }) {
  return (
    <ItemGate<Competition> kind="competition" parent="/" adminOnly>
      {(competition, { refetch }) => children({ competition, refetch })}
    </ItemGate>
  );
}
