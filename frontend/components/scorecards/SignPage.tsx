import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useRef, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { counted } from '@bowls/domain/common';
import { cardTotals, sayCardResult, signature } from '@bowls/domain/scorecards';
import { useClub } from '@/hooks/useClubs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { sendQueued } from '@/services/scorecards/queue';
import { confirm } from '@/store/confirm';
import { type OwnCard, changeCard } from '@/store/ownCards';
import { useUserId } from '@/store/session';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { Screen } from '../shell/Screen';
import { OwnCardGate } from './OwnCardGate';
import { type Pad, SignaturePad } from './SignaturePad';
import { cardTitle, ownCardPath } from './words';

export function SignPage() {
  return (
    <GestureHandlerRootView>
      {/* From iOS 26 a swipe to the right anywhere goes back, and a signature is such a swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <OwnCardGate only={['finished']}>{(card) => <Signing card={card} />}</OwnCardGate>
    </GestureHandlerRootView>
  );
}

// Send is where Finish was, so a double tap on Finish would otherwise send the card before anyone could sign.
const UNSIGNED_QUESTION = {
  title: 'Send with no signatures?',
  message: "Once a card is sent, it can't be signed or changed.",
  action: 'Send without signing',
};

async function signatureOn(pad: Pad | null, side: string) {
  const png = (await pad?.picture()) ?? null;
  if (png === null || signature.safeParse(png).success) return png;
  throw new Error(`The signature for ${side} is too large to send. Clear it and sign again.`);
}

function Signing({ card }: { card: OwnCard }) {
  const userId = useUserId();
  const club = useClub(card.clubId);
  const [inkA, setInkA] = useState('');
  const [inkB, setInkB] = useState('');
  const padA = useRef<Pad>(null);
  const padB = useRef<Pad>(null);
  const isSigned = Boolean(inkA || inkB);
  useLeaveGuard(isSigned);

  // Once the card is queued, the gate goes back to it.
  const send = useMutation({
    async mutationFn() {
      if (!isSigned && !(await confirm(UNSIGNED_QUESTION))) return;
      const signatures = {
        signatureA: await signatureOn(padA.current, card.sideA),
        signatureB: await signatureOn(padB.current, card.sideB),
      };
      await changeCard(userId, card.id, ['finished'], () => ({ status: 'queued' }), signatures);
      void sendQueued(userId);
    },
  });

  return (
    <Screen
      title="Sign"
      subtitle={cardTitle(card)}
      parent={ownCardPath(card.id)}
      footer={
        <>
          <Banner message={send.error?.message} />
          <Button icon="send" label="Send" onPress={send.mutate} busy={send.isPending} />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="heading" level={2}>
          {sayCardResult({ ...card, ...cardTotals(card.ends) })} after {counted(card.ends.length, 'end')}
        </Text>
        <Text variant="small" color="quiet">
          Each side may sign in its box. The card goes to {club?.name ?? 'your club'}, where anyone signed in
          to this app can see it, signatures included.
        </Text>
      </Column>
      <Card>
        <Row wrap>
          <SignaturePad ref={padA} side={card.sideA} ink={inkA} setInk={setInkA} />
          <SignaturePad ref={padB} side={card.sideB} ink={inkB} setInk={setInkB} />
        </Row>
      </Card>
    </Screen>
  );
}
