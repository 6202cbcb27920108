import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePushMessages } from '@/hooks/usePush';
import { clubListKey } from '@/services/items';
import { onCardSent, sendQueued } from '@/services/scorecards/queue';
import { useUserId } from '@/store/session';
import { ARCHIVE_KEY } from './fromDevice';

/** Reads the account's cards, and sends those that are queued whenever there is a new chance to. */
export function useCardQueue() {
  const userId = useUserId();
  const client = useQueryClient();

  useEffect(
    () =>
      onCardSent(({ clubId }) => {
        void client.invalidateQueries({ queryKey: ARCHIVE_KEY });
        void client.invalidateQueries({ queryKey: clubListKey(clubId, 'scorecards') });
      }),
    [client],
  );

  useEffect(() => {
    const sendIf = (chance: boolean) => void (chance && sendQueued(userId));
    sendIf(true);
    const stops = [onlineManager.subscribe(sendIf), focusManager.subscribe(sendIf)];
    return () => stops.forEach((stop) => stop());
  }, [userId]);

  // A weak signal can come back without the phone ever having counted itself offline.
  usePushMessages(({ event }) => {
    if (event === 'ready') void sendQueued(userId);
  });
}
