import { type Href, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalised } from '@bowls/domain/common';
import { ITEM_KINDS, type ItemHead, type ItemKind } from '@bowls/domain/items';
import { useClub, useIsAdmin } from '@/hooks/useClubs';
import { useItem } from '@/hooks/useItem';
import { EmptyState } from '../common/EmptyState';
import { type Loading, NotLoaded, shownData } from '../common/Loaded';
import { Screen } from './Screen';

interface Props<Item> {
  kind: ItemKind;
  parent: Href;
  adminOnly?: boolean;
  refetchInterval?: number;
  /** Draws the whole `Screen`. Give `query` to `Freshness` and to pull to refresh. */
  children: (item: Item, query: Loading<Item>) => ReactNode;
}

/** Loads the item named by the route's `[id]`, and stands in for the screen until it can be shown. */
export function ItemGate<Item extends ItemHead>({
  kind,
  parent,
  adminOnly,
  refetchInterval,
  children,
}: Props<Item>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useItem<Item>(kind, id, { refetchInterval: refetchInterval ?? false });
  const item = shownData(query);
  const club = useClub(item?.clubId);
  const isAdmin = useIsAdmin(item?.clubId);

  if (item && (isAdmin || !adminOnly)) return children(item, query);
  return (
    <Screen title={item?.name ?? capitalised(ITEM_KINDS[kind].noun)} parent={parent}>
      {club ? <AdminsOnly /> : <NotLoaded query={query} />}
    </Screen>
  );
}

export const AdminsOnly = () => (
  <EmptyState
    icon="lock"
    title="You can't change this"
    message="Only the club's admins can. Ask your match secretary."
  />
);
