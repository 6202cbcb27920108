import { router } from 'expo-router';
import { View } from 'react-native';
import { capitalised, counted } from '@bowls/domain/common';
import { type CompetitionSummary, sayPlayBy, sayProgress } from '@bowls/domain/knockout';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Column, Row } from '../../common/layout';
import { Pill } from '../../common/Pill';
import { Text } from '../../common/Text';
import { radius, space, themed } from '../../theme';
import { competitionHref } from '../CompetitionGate';

export function CompetitionCard(competition: CompetitionSummary) {
  const { id, name, format, status, entrants, ties, played, overdue, champion, round, playBy } = competition;
  const styles = useStyles();
  return (
    <Card onPress={() => router.push(competitionHref(id))}>
      <Row>
        <Column gap="none" grow>
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="quiet">
            {capitalised(format)} · {counted(entrants, 'entrant')}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {status === 'draft' && (
        <Row>
          <Pill icon="visibility-off" label={ties > 0 ? 'Drawn, not yet published' : 'Not drawn yet'} />
        </Row>
      )}
      {status === 'published' && (
        <Column gap="sm">
          <View style={styles.track}>
            <View style={[styles.done, { width: `${(100 * played) / ties}%` }]} />
          </View>
          <Row gap="sm" wrap style={styles.apart}>
            <Text variant="strong">{sayProgress(played, ties)}</Text>
            {overdue > 0 && <Pill tone="warning" icon="schedule" label={`${overdue} overdue`} />}
          </Row>
          <Text variant="small" color="quiet">
            {[round, sayPlayBy(playBy)?.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      )}
      {status === 'complete' && (
        <Row gap="sm">
          <Icon name={champion ? 'emoji-events' : 'block'} color="warning" />
          <Text variant="strong" grow>
            {champion ? `Champion: ${champion}` : 'No champion'}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  track: {
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.main },
  apart: { justifyContent: 'space-between' },
}));
