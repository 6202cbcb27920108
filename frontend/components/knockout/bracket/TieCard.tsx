import { memo } from 'react';
import { View } from 'react-native';
import { sayWhen } from '@bowls/domain/common';
import { type Side, type Tie, isReady, sayManner } from '@bowls/domain/knockout';
import type { Game } from '@bowls/domain/reminders';
import { Icon } from '../../common/Icon';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { RemindButton } from '../../reminders/RemindButton';
import { TARGET, radius, shadow, space, themed } from '../../theme';
import type { Grid } from './layout';

interface Props {
  tie: Tie;
  grid: Grid;
  nameA: string;
  nameB: string;
  spoken: string;
  game: Game | null;
  isOverdue: boolean;
  hasWithdrawal: boolean;
  isRinged: boolean;
  /** Set when the tie is on the way of the entrant being followed. */
  litId: string | undefined;
  onOpen: (tie: Tie) => void;
}

/** The two lines under the names. */
function footOf({ tie, isOverdue, hasWithdrawal }: Props) {
  const when = tie.date && sayWhen(tie.date, tie.time);
  const manner = sayManner(tie) ?? (hasWithdrawal ? 'Walkover to come' : null);
  const state = tie.outcome ? 'Played' : isReady(tie) ? 'Top side to offer dates' : 'No date yet';
  const first = [`Tie ${tie.number}`, isOverdue && 'Overdue', tie.venue].filter(Boolean).join(' · ');
  return [first, manner ?? when ?? state];
}

export const TieCard = memo(function TieCard(props: Props) {
  const { tie, grid, nameA, nameB, spoken, game, isOverdue, isRinged, litId, onOpen } = props;
  const styles = useStyles();
  const isLong = Math.max(nameA.length, nameB.length) > grid.lettersALine * 0.9;
  const line = { tie, grid, litId, isLong };
  const look = [styles.card, litId !== undefined && styles.lit, isRinged && styles.ringed];

  if (tie.isBye) {
    return (
      <View style={[look, styles.bye]}>
        <SideLine {...line} side="A" name={nameA} />
      </View>
    );
  }
  const [first, second] = footOf(props);
  const isArranged = tie.date !== null && tie.outcome === null;
  return (
    <>
      <Tappable aria-label={`${first}: ${spoken}. ${second}`} onPress={() => onOpen(tie)} style={look}>
        <SideLine {...line} side="A" name={nameA} />
        <SideLine {...line} side="B" name={nameB} />
        <View style={[styles.foot, isOverdue && styles.overdue, game && styles.besideButton]}>
          <Text
            variant={isOverdue ? 'smallStrong' : 'small'}
            color={isOverdue ? 'warning' : 'quiet'}
            numberOfLines={1}
          >
            {first}
          </Text>
          <Text
            variant={isArranged ? 'smallStrong' : 'small'}
            color={isArranged ? 'text' : 'quiet'}
            numberOfLines={grid.dateLines}
          >
            {second}
          </Text>
        </View>
      </Tappable>
      {game && (
        <View style={styles.button}>
          <RemindButton game={game} compact />
        </View>
      )}
    </>
  );
});

function SideLine({
  tie,
  side,
  name,
  grid,
  litId,
  isLong,
}: Pick<Props, 'tie' | 'grid' | 'litId'> & { side: Side; name: string; isLong: boolean }) {
  const styles = useStyles();
  const id = tie[`side${side}Id`];
  const score = tie[`score${side}`];
  const hasWon = tie.outcome !== null && id !== null && id === tie.winnerId;
  const isOut = tie.outcome !== null && !hasWon;
  const isLit = id === litId;

  const faces = isLong ? (['small', 'smallStrong'] as const) : (['body', 'strong'] as const);
  const color = id === null || isOut ? 'quiet' : 'text';
  return (
    <View style={[styles.side, { height: grid.side }, isLit && styles.litSide, !tie.isBye && styles.ruled]}>
      <Text variant={faces[hasWon || isLit ? 1 : 0]} color={color} numberOfLines={grid.nameLines} grow>
        {name}
      </Text>
      {hasWon && <Icon name="check" color="green" size={18} />}
      {score !== null && (
        <Text variant={hasWon ? 'strong' : 'body'} color={hasWon ? 'green' : 'quiet'} style={styles.score}>
          {score}
        </Text>
      )}
      {tie.isBye && (
        <Text variant="smallStrong" color="quiet">
          Bye
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.control,
    boxShadow: shadow.card,
  },
  lit: { borderColor: colors.green, boxShadow: `0 0 0 1px ${colors.green}` },
  ringed: { borderColor: colors.green, boxShadow: `0 0 0 3px ${colors.green}` },
  bye: { justifyContent: 'center', borderStyle: 'dashed', borderColor: colors.outline },
  side: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.md },
  ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
  litSide: { backgroundColor: colors.greenTint },
  score: { minWidth: 22, textAlign: 'right', fontVariant: ['tabular-nums'] },
  foot: { flex: 1, justifyContent: 'center', paddingHorizontal: space.md },
  overdue: { backgroundColor: colors.warningTint },
  besideButton: { paddingRight: TARGET - space.sm },
  button: { position: 'absolute', right: 0, bottom: 1 },
}));
