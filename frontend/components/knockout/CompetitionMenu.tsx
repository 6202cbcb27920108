import { router } from 'expo-router';
import { type Competition, isEntered } from '@bowls/domain/knockout';
import { useAction } from '@/hooks/useAction';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import { download } from '@/services/download';
import { confirm } from '@/store/confirm';
import { toast } from '@/store/toasts';
import { Menu } from '../common/Menu';
import { useMuteEntry } from '../notices/useMuteEntry';
import { competitionHref, competitionPath } from './CompetitionGate';
import { useCompetitionWrite } from './saving';

export function CompetitionMenu({ competition, isAdmin }: { competition: Competition; isAdmin: boolean }) {
  const { id, name, status, draw, ties, version } = competition;
  const write = useCompetitionWrite(id);
  const mute = useMuteEntry(competition);
  const remove = useDeleteItem('competition', competition, '/');
  const print = useAction(() => download(competitionPath(id, '/sheet.pdf'), name, 'pdf'));
  const spreadsheet = useAction(() => download(competitionPath(id, '/results.csv'), name, 'csv'));
  const redraw = useAction(async () => {
    const agreed = await confirm({
      title: 'Make a new draw?',
      message:
        "Members have seen this draw, and will be told of the new one. It is made at random, without anyone who has withdrawn. Ties' dates and venues are lost.",
      action: 'Redraw',
      danger: true,
    });
    if (!agreed) return;
    await write('post', '/draw', { mode: draw?.mode, confirm: true, version });
    toast.good('The new draw is published');
  });

  const open = (rest: string) => () => router.push(competitionHref(id, rest));
  const isDrawn = draw !== null;
  const isPublished = status !== 'draft';
  const canRedraw = isAdmin && isPublished && !ties.some(isEntered);
  return (
    <Menu
      title={name}
      entries={[
        isAdmin && isDrawn && { icon: 'event', title: 'Dates and venues', onPress: open('/dates') },
        isAdmin &&
          isDrawn && {
            icon: 'groups',
            title: 'Entrants',
            detail: 'Rename, replace, withdraw or add a late entry',
            onPress: open('/entrants'),
          },
        isAdmin && { icon: 'edit', title: 'Name and notes', onPress: open('/edit') },
        isDrawn && { icon: 'print', title: 'Sheet for the notice board', detail: 'PDF', onPress: print.run },
        isDrawn && {
          icon: 'grid-on',
          title: 'Results for a spreadsheet',
          detail: 'CSV',
          onPress: spreadsheet.run,
        },
        isPublished && mute,
        isAdmin && { icon: 'history', title: 'History', onPress: open('/history') },
        canRedraw && { icon: 'shuffle', title: 'Redraw', onPress: redraw.run },
        isAdmin && { icon: 'delete', title: 'Delete', danger: true, onPress: remove.run },
      ]}
    />
  );
}
