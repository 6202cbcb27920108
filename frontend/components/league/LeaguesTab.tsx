import { router } from 'expo-router';
import { View } from 'react-native';
import { counted, sayDate } from '@bowls/domain/common';
import type { LeagueSummary } from '@bowls/domain/league';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { HomeTab } from '../shell/HomeTab';
import { radius, space, themed } from '../theme';

export function LeaguesTab() {
  return (
    <HomeTab<LeagueSummary>
      tab="leagues"
      whenEmpty="League tables and their fixtures will appear here."
      create={{ label: 'Create a league', href: '/leagues/new' }}
    >
      {(leagues) => leagues.map((league) => <LeagueCard key={league.id} {...league} />)}
    </HomeTab>
  );
}

function LeagueCard({ id, name, teamCount, fixtureCount, settledCount, nextDate }: LeagueSummary) {
  const styles = useStyles();
  const progress =
    fixtureCount > 0 ? `${settledCount} of ${counted(fixtureCount, 'game')} played` : 'No fixtures yet';
  return (
    <Card onPress={() => router.push(`/leagues/${id}`)}>
      <Row>
        <Column gap="none" grow>
          <Text variant="heading">{name}</Text>
          <Text color="quiet">
            {counted(teamCount, 'team')} · {progress}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {fixtureCount > 0 && (
        <Row wrap>
          <View style={styles.track}>
            <View style={[styles.done, { width: `${(100 * settledCount) / fixtureCount}%` }]} />
          </View>
          {nextDate && <Pill tone="good" icon="event" label={`Next ${sayDate(nextDate)}`} />}
          {settledCount === fixtureCount && <Pill icon="check" label="Season complete" />}
        </Row>
      )}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  track: { flexGrow: 1, flexBasis: 80, borderRadius: radius.round, backgroundColor: colors.hairline },
  done: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.main },
}));
