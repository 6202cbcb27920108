import { useState } from 'react';
import { counted } from '@bowls/domain/common';
import { type Entrant, isDecided, latestTieOf } from '@bowls/domain/knockout';
import { useAction } from '@/hooks/useAction';
import { newId } from '@/lib/ids';
import { confirm } from '@/store/confirm';
import { toast } from '@/store/toasts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { MenuSheet } from '../common/Menu';
import { Screen } from '../shell/Screen';
import { CompetitionGate, type Opened, competitionHref } from './CompetitionGate';
import { EntrantSearch } from './EntrantSearch';
import { type Naming, NameSheet } from './NameSheet';
import { clearingIfAgreed, useCompetitionWrite } from './saving';

export function EntrantsPage() {
  return <CompetitionGate>{(opened) => <Entrants {...opened} />}</CompetitionGate>;
}

function Entrants({ competition, refetch }: Opened) {
  const { id, name, status, entrants, version } = competition;
  const write = useCompetitionWrite(id);
  const [picked, setPicked] = useState<Entrant>();
  const [naming, setNaming] = useState<Naming>();

  const setWithdrawn = useAction(async ({ id: entrantId, label, withdrawnIn }: Entrant) => {
    const withdrawn = withdrawnIn === null;
    const message = 'Their next opponent gets a walkover, and members are told. Their earlier results stand.';
    if (
      withdrawn &&
      !(await confirm({ title: `Withdraw ${label}?`, message, action: 'Withdraw', danger: true }))
    ) {
      return;
    }
    const saved = await clearingIfAgreed((confirmClear) =>
      write('put', `/entrants/${entrantId}`, { withdrawn, confirmClear, version }),
    );
    if (saved) toast.good(`${label} ${withdrawn ? 'has withdrawn' : 'is back in the draw'}`);
  });

  const nextTie = picked && latestTieOf(competition, picked.id);
  const hasWithdrawn = picked?.withdrawnIn != null;
  const canWithdraw = status === 'published' && !hasWithdrawn && nextTie !== undefined && !isDecided(nextTie);

  return (
    <Screen
      title="Entrants"
      subtitle={`${name} · ${counted(entrants.length, 'entrant')}`}
      parent={competitionHref(id)}
      footer={
        status === 'published' && (
          <Button
            icon="person-add"
            label="Add a late entry"
            onPress={() => setNaming({ purpose: 'admit', id: newId() })}
          />
        )
      }
    >
      <Card flush>
        <EntrantSearch competition={competition} onPick={setPicked} />
      </Card>
      {picked && (
        <MenuSheet
          title={picked.label}
          onClose={() => setPicked(undefined)}
          entries={[
            {
              icon: 'edit',
              title: 'Correct the name',
              onPress: () => setNaming({ purpose: 'rename', ...picked }),
            },
            {
              icon: 'swap-horiz',
              title: 'Replace with someone else',
              onPress: () => setNaming({ purpose: 'replace', ...picked }),
            },
            canWithdraw && {
              icon: 'person-off',
              title: 'Withdraw',
              danger: true,
              onPress: () => setWithdrawn.run(picked),
            },
            hasWithdrawn && {
              icon: 'undo',
              title: 'Put back in the draw',
              onPress: () => setWithdrawn.run(picked),
            },
          ]}
        />
      )}
      {naming && <NameSheet {...{ competition, refetch, naming }} onClose={() => setNaming(undefined)} />}
    </Screen>
  );
}
