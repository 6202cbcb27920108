import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Club } from '@bowls/domain/clubs';
import { type List, clubClock } from '@bowls/domain/common';
import { type NextTie, isPast, sayArrangement, sayPlayBy, tieLink } from '@bowls/domain/knockout';
import { appPath } from '@/lib/navigation';
import { api } from '@/services/api';
import { clubListKey } from '@/services/items';
import { Card } from '../../common/Card';
import { Column, Row } from '../../common/layout';
import { Pill } from '../../common/Pill';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { useColors } from '../../theme';
import { useOwnNames } from '../ownNames';

/** Nothing until the bowler has said "This is me" in a draw. */
export function NextTies({ club }: { club: Club }) {
  const names = useOwnNames().join('\n');
  const inFront = useIsFocused();
  const { data } = useQuery({
    // Under the list's key, so that whatever refreshes the list refreshes this.
    queryKey: [...clubListKey(club.id, 'competitions'), 'next', names],
    queryFn: () => api.get<List<NextTie>>(`/clubs/${club.id}/next-ties`, { names }),
    enabled: inFront && names !== '',
  });
  if (!data?.items.length) return null;

  const today = clubClock(new Date(), club.timeZone).date;
  return (
    <Section title="Your next ties">
      {data.items.map((tie) => (
        <NextTieCard
          key={`${tie.tieId} ${tie.isChallenger}`}
          tie={tie}
          isOverdue={isPast(tie.playBy, today)}
        />
      ))}
    </Section>
  );
}

function NextTieCard({ tie, isOverdue }: { tie: NextTie; isOverdue: boolean }) {
  const colors = useColors();
  const arrangement = sayArrangement(tie);
  const deadline = sayPlayBy(tie.playBy);
  return (
    <Card
      onPress={() => router.push(appPath(tieLink(tie.competitionId, tie.tieId)))}
      style={{ borderColor: colors.green }}
    >
      <Column gap="xs">
        <Text variant="smallStrong" color="green">
          {tie.title}
        </Text>
        <Text variant="heading">v {tie.opponent}</Text>
        {arrangement && <Text variant="strong">{arrangement}</Text>}
      </Column>
      <Row gap="sm" wrap>
        <Pill
          tone={tie.isChallenger ? 'good' : 'plain'}
          label={tie.isChallenger ? 'You challenge' : 'They challenge'}
        />
        {deadline && (
          <Pill
            tone={isOverdue ? 'warning' : 'plain'}
            icon="schedule"
            label={isOverdue ? `Overdue · ${deadline}` : deadline}
          />
        )}
      </Row>
    </Card>
  );
}
