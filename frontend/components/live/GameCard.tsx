import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { LIMITS, counted } from '@bowls/domain/common';
import type { Change } from '@bowls/domain/items';
import { type LiveEnd, type LiveGame, sayShots, scoreOf } from '@bowls/domain/live';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { acceptChange } from '@/services/items';
import { confirm } from '@/store/confirm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EndsTable } from '../common/EndsTable';
import { Row } from '../common/layout';
import { Text } from '../common/Text';
import { Totals } from '../common/Totals';
import { EndSheet } from './EndSheet';

// With several games, each feed is cut short so that the next game is within reach.
const LATEST_ENDS = 3;

interface Props {
  eventId: string;
  game: LiveGame;
  /** Its place among several games. */
  number?: number;
  editable: boolean;
}

export function GameCard({ eventId, game, number, editable }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  const played = game.ends.length;
  const folds = number !== undefined && played > LATEST_ENDS;
  return (
    <Card>
      <Text variant="smallStrong" color="quiet" level={2}>
        {number && `Game ${number} · `}
        {played ? `After ${counted(played, 'end')}` : 'No ends played'}
      </Text>
      <Totals {...scoreOf(game)} live />
      {editable && <Scoring path={`/live-events/${eventId}/games/${game.id}/ends`} game={game} />}
      {played > 0 && <EndsTable {...game} newestFirst most={folds && !unfolded ? LATEST_ENDS : undefined} />}
      {folds && (
        <Button
          kind="link"
          icon={unfolded ? 'unfold-less' : 'unfold-more'}
          label={unfolded ? 'Show fewer ends' : `Show all ${played} ends`}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Card>
  );
}

function Scoring({ path, game }: { path: string; game: LiveGame }) {
  const client = useQueryClient();
  const [adding, setAdding] = useState(false);
  const last = game.ends.at(-1);
  const next = game.ends.length + 1;
  const sides = `${game.sideA} v ${game.sideB}`;

  const undo = useAction(async (end: LiveEnd) => {
    const agreed = await confirm({
      title: `Undo end ${end.endNo}?`,
      message: 'Its shots come off the score, and listeners are told.',
      lines: [`${game.sideA} ${sayShots(end)} ${game.sideB}`],
      action: 'Undo it',
      danger: true,
    });
    if (agreed) acceptChange(client, (await api.delete<{ change: Change }>(`${path}/${end.endNo}`)).change);
  });

  return (
    <Row gap="sm" wrap>
      {next <= LIMITS.ends && (
        <Button
          grow
          icon="add"
          label={`Add end ${next}`}
          aria-label={`Add end ${next}: ${sides}`}
          onPress={() => setAdding(true)}
        />
      )}
      {last && (
        <Button
          kind="plain"
          icon="undo"
          label="Undo"
          aria-label={`Undo end ${last.endNo}: ${sides}`}
          onPress={() => undo.run(last)}
          busy={undo.busy}
        />
      )}
      {adding && <EndSheet path={path} game={game} onClose={() => setAdding(false)} />}
    </Row>
  );
}
