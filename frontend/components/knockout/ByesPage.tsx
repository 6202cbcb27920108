import { useState } from 'react';
import { FlatList } from 'react-native';
import { counted } from '@bowls/domain/common';
import type { Competition } from '@bowls/domain/knockout';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/lib/navigation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Toggle } from '../forms/Toggle';
import { Screen, usePageStyle } from '../shell/Screen';
import { space } from '../theme';
import { CompetitionGate, competitionHref } from './CompetitionGate';
import { useCompetitionWrite } from './saving';

export function ByesPage() {
  return <CompetitionGate>{({ competition }) => <Byes competition={competition} />}</CompetitionGate>;
}

/** Matches a draw made from a hat to its paper. */
function Byes({ competition: { id, name, entrants, ties, draw, version } }: { competition: Competition }) {
  const write = useCompetitionWrite(id);
  const byes = ties.filter(({ isBye }) => isBye);
  const [holders, setHolders] = useState(byes.map(({ sideAId }) => sideAId));
  const save = useAction(async () => {
    await write('post', '/draw', { mode: draw?.mode, order: 'listed', byeHolderIds: holders, version });
    goBack(competitionHref(id));
  });

  return (
    <Screen
      title="Move byes"
      subtitle={name}
      parent={competitionHref(id)}
      fixed
      footer={
        <>
          <Text variant="smallStrong" centred aria-live="polite">
            {holders.length} of {counted(byes.length, 'bye')} given
          </Text>
          <Button label="Save byes" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <FlatList
        data={entrants}
        extraData={holders}
        initialNumToRender={16}
        contentContainerStyle={[usePageStyle(), { gap: space.sm }]}
        ListHeaderComponent={
          <Text color="quiet">
            Switch on each name that has a bye on your paper. The rest pair off down the list.
          </Text>
        }
        renderItem={({ item }) => (
          <Card flush>
            <Toggle
              label={item.label}
              detail={holders.includes(item.id) ? 'Has a bye' : 'Plays in the opening round'}
              value={holders.includes(item.id)}
              onChange={(on) =>
                setHolders(on ? [...holders, item.id] : holders.filter((held) => held !== item.id))
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
