import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import type { Change } from '@bowls/domain/items';
import { type LiveGame, newEnd, refuseIfBlank, sayShots } from '@bowls/domain/live';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { acceptChange } from '@/services/items';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { ShotsPad } from '../forms/ShotsPad';
import { SubmitBar } from '../forms/SubmitBar';

interface Props {
  path: string;
  game: LiveGame;
  onClose: () => void;
}

/** The shots wait for Save, since every listener hears of a slip. */
export function EndSheet({ path, game, onClose }: Props) {
  const client = useQueryClient();
  // The number is fixed on opening, so that an end which another admin has just added is not added twice.
  const form = useForm({
    resolver: zodResolver(newEnd),
    defaultValues: { endNo: game.ends.length + 1, shotsA: 0, shotsB: 0 },
  });
  const [endNo, shotsA, shotsB] = useWatch({ control: form.control, name: ['endNo', 'shotsA', 'shotsB'] });
  const saving = useSubmit(form, async (end) => {
    refuseIfBlank(end);
    acceptChange(client, (await api.post<{ change: Change }>(path, end)).change);
    onClose();
  });

  // Tapping the chosen number again takes it off.
  const pick = (name: 'shotsA' | 'shotsB', chosen: number) => (shots: number) =>
    form.setValue(name, shots === chosen ? 0 : shots);

  return (
    <Sheet
      title={`End ${endNo}`}
      onClose={onClose}
      footer={
        <>
          {shotsA > 0 && shotsB > 0 && (
            <Banner tone="warning" message="Both sides have shots. Tap a number again to take it off." />
          )}
          <SubmitBar
            label={shotsA + shotsB > 0 ? `Save ${sayShots({ shotsA, shotsB })}` : 'Save'}
            {...saving}
          />
        </>
      }
    >
      <ShotsPad side={game.sideA} chosen={shotsA} onPick={pick('shotsA', shotsA)} />
      <ShotsPad side={game.sideB} chosen={shotsB} onPick={pick('shotsB', shotsB)} />
    </Sheet>
  );
}
