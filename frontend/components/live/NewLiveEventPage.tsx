import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';
import type { Club } from '@bowls/domain/clubs';
import { LIMITS } from '@bowls/domain/common';
import { type LiveEvent, liveEventDetails } from '@bowls/domain/live';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/lib/ids';
import { api } from '@/services/api';
import { acceptItem } from '@/services/items';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { TextField } from '../forms/fields';
import { SubmitBar } from '../forms/SubmitBar';
import { ClubGate } from '../shell/ClubGate';
import { Screen } from '../shell/Screen';
import { useIsWide } from '../theme';

const TITLE = 'New live event';
const BLANK_GAME = { sideA: '', sideB: '' };

export function NewLiveEventPage() {
  return (
    <ClubGate title={TITLE} parent="/live" adminOnly>
      {(club) => <EventForm club={club} />}
    </ClubGate>
  );
}

function EventForm({ club }: { club: Club }) {
  const client = useQueryClient();
  const wide = useIsWide();
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(liveEventDetails),
    defaultValues: { title: '', games: [BLANK_GAME] },
  });
  const { control } = form;
  const { fields: games, append, remove } = useFieldArray({ control, name: 'games' });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const saving = useSubmit(form, async (details) => {
    acceptItem(client, await api.post<LiveEvent>('/live-events', { ...details, id, clubId: club.id }));
    leave(() => router.replace(`/live-events/${id}`));
  });

  return (
    <Screen
      title={TITLE}
      subtitle={club.name}
      parent="/live"
      footer={<SubmitBar label="Go live" {...saving} />}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label="Title"
          hint="Such as Finals day. Members are told when you go live."
        />
      </Card>
      {games.map((game, index) => (
        <Card key={game.id}>
          <Row>
            <Text variant="heading" level={2} grow>
              Game {index + 1}
            </Text>
            {games.length > 1 && (
              <IconButton icon="close" label={`Remove game ${index + 1}`} onPress={() => remove(index)} />
            )}
          </Row>
          <Column style={wide && { flexDirection: 'row' }}>
            {(['A', 'B'] as const).map((side) => (
              <TextField
                key={side}
                grow={wide}
                control={control}
                name={`games.${index}.side${side}`}
                label={`Side ${side}`}
                aria-label={`Side ${side} of game ${index + 1}`}
                autoCapitalize="words"
              />
            ))}
          </Column>
        </Card>
      ))}
      {games.length < LIMITS.liveGames ? (
        <Button kind="tinted" icon="add" label="Add another game" onPress={() => append(BLANK_GAME)} />
      ) : (
        <Text color="quiet" centred>
          An event has at most {LIMITS.liveGames} games.
        </Text>
      )}
    </Screen>
  );
}
