import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { isDecided, roundName, roundNames } from '@bowls/domain/knockout';
import { Icon } from '../../common/Icon';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { BAND_TEXT_GROWTH } from '../../shell/Band';
import { space, themed } from '../../theme';
import type { Round } from './layout';

interface Props {
  rounds: Round[];
  chosen: number;
  action: ReactNode;
  onChoose: (round: number) => void;
}

export function RoundTabs({ rounds, chosen, action, onChoose }: Props) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<number, number>>({});
  const finalRound = rounds.at(-1)?.round ?? chosen;

  // Part of the tab before stays in view, to show that there is one.
  const left = Math.max(0, (lefts[chosen] ?? 0) - 2 * space.xxl);
  useEffect(() => strip.current?.scrollTo({ x: left, animated: false }), [left]);

  return (
    <View style={styles.strip}>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label="Rounds" style={styles.tabs}>
          {rounds.map(({ round, ties }) => {
            const isChosen = round === chosen;
            return (
              <Tappable
                key={round}
                role="tab"
                aria-label={roundName(round, finalRound)}
                aria-selected={isChosen}
                onPress={() => onChoose(round)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLefts((known) => ({ ...known, [round]: layout.x }))
                }
                style={[styles.tab, isChosen && styles.chosen]}
              >
                {ties.every(isDecided) && (
                  <Icon name="check" color={isChosen ? 'green' : 'quiet'} size={18} />
                )}
                <Text
                  variant="label"
                  color={isChosen ? 'green' : 'quiet'}
                  maxFontSizeMultiplier={BAND_TEXT_GROWTH}
                >
                  {round === 0 ? 'Prelim' : roundNames(round, finalRound).name}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themed((colors) => ({
  strip: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  action: { paddingHorizontal: space.xs, borderLeftWidth: 1, borderColor: colors.hairline },
  tabs: { flexDirection: 'row', paddingHorizontal: space.md },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.green },
}));
