import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Club } from '@bowls/domain/clubs';
import { LIMITS } from '@bowls/domain/common';
import { chooseClub, useMyClubs } from '@/hooks/useClubs';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Loaded } from '../common/Loaded';
import { TextBox } from '../forms/TextBox';
import { UnsentCards } from '../scorecards/UnsentCards';
import { BandButton } from '../shell/BandButton';
import { Screen } from '../shell/Screen';
import { DeletedClubs } from './DeletedClubs';
import { describeClub } from './describeClub';
import { clubSearch } from './queries';
import { RowButton } from './RowButton';

export function ClubPickerPage() {
  const [typed, setTyped] = useState('');
  const mine = useMyClubs().data?.items ?? [];
  const found = useQuery(clubSearch(typed));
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
      {/* With no club there is no Scorecards tab to find them on. */}
      {typed === '' && !hasClub && <UnsentCards />}
      {typed === '' && <DeletedClubs />}
      <Loaded query={found}>
        {({ items }) => {
          // With no search, the member's own clubs come first.
          const clubs = typed.trim()
            ? items
            : [...mine, ...items.filter(({ id }) => !mine.some((club) => club.id === id))];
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

function FollowButton({ club: { id, name } }: { club: Club }) {
  const following = useMe().data?.followedClubIds.includes(id);
  async function toggle() {
    await api[following ? 'delete' : 'put'](`/clubs/${id}/follow`);
    if (!following) chooseClub(id);
  }
  return (
    <RowButton
      kind={following ? 'plain' : 'main'}
      label={following ? 'Unfollow' : 'Follow'}
      about={name}
      action={toggle}
    />
  );
}
