import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { sayInstant } from '@bowls/domain/common';
import { type LiveEvent, sayScore } from '@bowls/domain/live';
import { useAction } from '@/hooks/useAction';
import { useIsAdmin } from '@/hooks/useClubs';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import { api } from '@/services/api';
import { acceptItem } from '@/services/items';
import { confirm } from '@/store/confirm';
import { askPermission } from '@/store/permission';
import { toast } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Freshness, type Loading } from '../common/Loaded';
import { Menu } from '../common/Menu';
import { ItemGate } from '../shell/ItemGate';
import { Screen } from '../shell/Screen';
import { GameCard } from './GameCard';
import { useIsListening, useSetListening } from './useListening';

// The stream brings each end at once; this covers a network that will not carry one.
const REFETCH_MS = 10_000;

export function LiveEventPage() {
  return (
    <ItemGate<LiveEvent> kind="liveEvent" parent="/live" refetchInterval={REFETCH_MS}>
      {(event, query) => <Event event={event} query={query} />}
    </ItemGate>
  );
}

function Event({ event, query }: { event: LiveEvent; query: Loading<LiveEvent> }) {
  const isAdmin = useIsAdmin(event.clubId);
  const isLive = event.status === 'live';
  return (
    <Screen
      title={event.title}
      subtitle={`${isLive ? 'Live since' : 'Played'} ${sayInstant(event.startedAt, event.timeZone)}`}
      parent="/live"
      onRefresh={query.refetch}
      actions={isAdmin && <AdminMenu event={event} />}
      footer={isLive && <ListenButton eventId={event.id} quiet={isAdmin} />}
    >
      <Freshness query={query} />
      {!isLive && <Banner tone="plain" icon="flag" message="This event has ended. The scores are final." />}
      {event.games.map((game, index) => (
        <GameCard
          key={game.id}
          eventId={event.id}
          game={game}
          number={event.games.length > 1 ? index + 1 : undefined}
          editable={isAdmin && isLive}
        />
      ))}
      {isAdmin && isLive && <EndEventButton event={event} />}
    </Screen>
  );
}

/** `quiet` is for the scorer, whose main button is Add end. */
function ListenButton({ eventId, quiet }: { eventId: string; quiet: boolean }) {
  const listening = useIsListening(eventId);
  const { run, busy } = useSetListening(eventId);

  async function toggle() {
    run(!listening);
    if (!listening && (await askPermission()) === 'denied')
      toast.warning('Notifications are blocked, so ends will show only in the app.');
  }

  return (
    <Button
      kind={listening || quiet ? 'plain' : 'main'}
      icon={listening ? 'notifications-off' : 'notifications-active'}
      label={listening ? 'Stop listening' : 'Listen'}
      onPress={toggle}
      busy={busy}
    />
  );
}

function EndEventButton({ event }: { event: LiveEvent }) {
  const client = useQueryClient();
  const { run, busy } = useAction(async () => {
    const agreed = await confirm({
      title: `End ${event.title}?`,
      message: 'These scores will be final: no end can be added or undone afterwards.',
      lines: event.games.map(sayScore),
      action: 'Yes, end it',
      danger: true,
    });
    if (agreed) acceptItem(client, await api.post<LiveEvent>(`/live-events/${event.id}/finish`));
  });
  return <Button kind="danger" icon="flag" label="End event" onPress={run} busy={busy} />;
}

function AdminMenu({ event }: { event: LiveEvent }) {
  const deletion = useDeleteItem('liveEvent', event, '/live');
  return (
    <Menu
      title={event.title}
      entries={[
        { title: 'History', icon: 'history', onPress: () => router.push(`/live-events/${event.id}/history`) },
        { title: 'Delete live event', icon: 'delete', danger: true, onPress: deletion.run },
      ]}
    />
  );
}
