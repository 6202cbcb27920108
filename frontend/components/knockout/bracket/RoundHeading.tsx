import { View } from 'react-native';
import { counted } from '@bowls/domain/common';
import { type Competition, roundAsText, roundName, sayPlayBy, sayProgress } from '@bowls/domain/knockout';
import { useAction } from '@/hooks/useAction';
import { shareText } from '@/lib/share';
import { IconButton } from '../../common/Button';
import { Column } from '../../common/layout';
import { Text } from '../../common/Text';
import { TARGET, space, themed } from '../../theme';
import { GUTTER, type Round } from './layout';

interface Props extends Round {
  competition: Competition;
  width: number;
  isInView: boolean;
}

export function RoundHeading({ competition, round, ties, width, isInView }: Props) {
  const styles = useStyles();
  const share = useAction(() => shareText(roundAsText(competition, round)));
  const name = roundName(round, competition.ties.at(-1)?.round ?? round);
  const byes = ties.filter(({ isBye }) => isBye).length;
  const played = ties.filter(({ outcome }) => outcome !== null).length;
  const games = ties.length - byes;
  const size = counted(games, 'tie') + (byes ? `, ${counted(byes, 'bye')}` : '');
  const progress = played > 0 ? sayProgress(played, games) : size;

  return (
    <View style={[styles.heading, { width }]} aria-hidden={!isInView}>
      <Column gap="none" grow>
        <Text variant="label" level={2}>
          {name}
        </Text>
        <Text variant="small" color="quiet">
          {(played < games && sayPlayBy(competition.playBy[round])) || progress}
        </Text>
      </Column>
      <View style={styles.share}>
        {isInView && <IconButton icon="share" color="green" label={`Share ${name}`} onPress={share.run} />}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  share: { width: TARGET, height: TARGET },
}));
