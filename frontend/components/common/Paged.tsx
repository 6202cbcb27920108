import type { ReactNode } from 'react';
import type { usePages } from '@/hooks/usePages';
import { Button } from './Button';
import { Loaded } from './Loaded';

interface Props<Item> {
  query: ReturnType<typeof usePages<Item>>;
  children: (items: Item[]) => ReactNode;
}

export function Paged<Item>({ query, children }: Props<Item>) {
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <>
          {children(pages.flatMap((page) => page.items))}
          {query.hasNextPage && (
            <Button
              kind="plain"
              label="Show older"
              onPress={query.fetchNextPage}
              busy={query.isFetchingNextPage}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
