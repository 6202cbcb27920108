import { UNSIGNED } from '@bowls/domain/scorecards';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { sendQueued, useAttempts } from '@/services/scorecards/queue';
import { confirm } from '@/store/confirm';
import { type OwnCard, changeCard } from '@/store/ownCards';
import { useUserId } from '@/store/session';
import { toast } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { CardScreen } from './CardScreen';

/** A card that has been signed off, and that its club does not have yet. */
export function Waiting({ card }: { card: OwnCard }) {
  const userId = useUserId();
  const online = useIsOnline();
  const attempt = useAttempts((attempts) => attempts[card.id]);
  const isRefused = card.status === 'refused';

  const retry = useAction(async () => {
    await changeCard(userId, card.id, ['refused'], () => ({ status: 'queued' }));
    await sendQueued(userId);
    if (!online) toast.plain('There is still no signal.');
  });

  const reopen = useAction(async () => {
    const message = 'Any signatures will be wiped, so both sides will need to sign again.';
    if (await confirm({ title: 'Change this card?', message, action: 'Change it' }))
      await changeCard(userId, card.id, ['refused'], () => ({ status: 'finished' }), UNSIGNED);
  });

  const why = online ? (attempt?.problem ?? '') : 'It will go by itself when you have a signal.';
  return (
    <CardScreen
      card={card}
      notice={
        isRefused ? (
          <Banner message={`Not sent. ${card.refusal}`} />
        ) : (
          <Banner
            tone="warning"
            icon="schedule"
            message={`Waiting to send. The card is safe on this device. ${why}`}
          />
        )
      }
      footer={
        <Row wrap gap="sm">
          {isRefused && <Button grow kind="plain" label="Change card" onPress={reopen.run} />}
          <Button grow icon="send" label="Send now" onPress={retry.run} busy={retry.busy || attempt?.busy} />
        </Row>
      }
    />
  );
}
