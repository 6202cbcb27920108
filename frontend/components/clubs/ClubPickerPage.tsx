import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Club } from '@bowls/domain/clubs';
import { LIMITS, type List } from '@bowls/domain/common';
import { useAction } from '@/hooks/useAction';
import { chooseClub, useMyClubs } from '@/hooks/useClubs';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Loaded } from '../common/Loaded';
import { TextBox } from '../forms/TextBox';
import { BandButton } from '../shell/BandButton';
import { Screen } from '../shell/Screen';
import { describeClub } from './describeClub';

export function ClubPickerPage() {
  const [typed, setTyped] = useState('');
  const q = typed.trim();
  const mine = useMyClubs().data?.items ?? [];
  const found = useQuery({
    queryKey: ['clubSearch', q],
    queryFn: () => api.get<List<Club>>('/clubs', { q }),
    placeholderData: keepPreviousData,
    meta: { keep: false },
  });
  const hasClub = mine.length > 0;

  return (
    <Screen
      title="Find your club"
      subtitle="Follow as many as you like"
      parent={hasClub ? '/' : undefined}
      actions={
        !hasClub && <BandButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />
      }
      footer={hasClub && <Button label="Continue" onPress={() => router.dismissTo('/')} />}
    >
      <TextBox
        label="Club or association name"
        value={typed}
        onChange={setTyped}
        inputMode="search"
        maxLength={LIMITS.name}
        autoCorrect={false}
      />
      <Loaded query={found}>
        {({ items }) => {
          // With no search, followed clubs are listed even if they fall beyond the first page of all clubs.
          const clubs = q
            ? items
            : [...mine.filter(({ id }) => !items.some((club) => club.id === id)), ...items];
          return clubs.length === 0 ? (
            <EmptyState
              icon="search-off"
              title="No club found"
              message="Try part of the name, or create the club yourself."
            />
          ) : (
            <Card flush>
              {clubs.map((club) => (
                <ListRow
                  key={club.id}
                  title={club.name}
                  detail={describeClub(club)}
                  trailing={<FollowButton club={club} />}
                />
              ))}
            </Card>
          );
        }}
      </Loaded>
      <Button kind="tinted" icon="add" label="Create a club" onPress={() => router.push('/clubs/new')} />
    </Screen>
  );
}

function FollowButton({ club }: { club: Club }) {
  const client = useQueryClient();
  const following = useMe().data?.followedClubIds.includes(club.id);
  const toggle = useAction(async () => {
    await api[following ? 'delete' : 'put'](`/clubs/${club.id}/follow`);
    if (!following) chooseClub(club.id);
    await client.invalidateQueries({ queryKey: ['me'] });
  });
  const label = following ? 'Unfollow' : 'Follow';
  return (
    <Button
      kind={following ? 'plain' : 'main'}
      label={label}
      aria-label={`${label} ${club.name}`}
      onPress={toggle.run}
      busy={toggle.busy}
    />
  );
}
