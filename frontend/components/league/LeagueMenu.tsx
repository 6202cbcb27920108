import { type Href, router } from 'expo-router';
import type { League } from '@bowls/domain/league';
import { useAction } from '@/hooks/useAction';
import { useIsAdmin } from '@/hooks/useClubs';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import { download } from '@/services/download';
import { Menu, type MenuEntry } from '../common/Menu';
import { useMuteEntry } from '../notices/useMuteEntry';

const opens = (href: Href) => () => router.push(href);

/** The three ways to give a league its fixtures. */
export const fixtureSources = ({ id }: League): MenuEntry[] => [
  {
    title: 'Generate fixtures',
    detail: 'Every team plays every other',
    icon: 'autorenew',
    onPress: opens(`/leagues/${id}/generate`),
  },
  {
    title: 'Import fixtures',
    detail: 'Paste a list, or choose a spreadsheet',
    icon: 'upload-file',
    onPress: opens(`/leagues/${id}/import`),
  },
  { title: 'Add a fixture', icon: 'add', onPress: opens(`/leagues/${id}/fixtures/new`) },
];

export function LeagueMenu({ league }: { league: League }) {
  const { id, name } = league;
  const isAdmin = useIsAdmin(league.clubId);
  const deletion = useDeleteItem('league', league, '/leagues');
  const file = useAction((type: 'pdf' | 'csv') => download(`/leagues/${id}/${type}`, name, type));
  const forAdmins = (...entries: MenuEntry[]) => (isAdmin ? entries : []);
  const mute = useMuteEntry(league);

  return (
    <Menu
      title={name}
      entries={[
        ...forAdmins(
          {
            title: 'Edit league',
            detail: 'Name, teams and points',
            icon: 'edit',
            onPress: opens(`/leagues/${id}/edit`),
          },
          ...fixtureSources(league),
          { title: 'Deductions and bonuses', icon: 'exposure', onPress: opens(`/leagues/${id}/deductions`) },
        ),
        {
          title: 'Print',
          detail: 'A PDF of the table and fixtures',
          icon: 'print',
          onPress: () => file.run('pdf'),
        },
        {
          title: 'Export',
          detail: 'A CSV file for a spreadsheet',
          icon: 'download',
          onPress: () => file.run('csv'),
        },
        mute,
        ...forAdmins(
          { title: 'History', icon: 'history', onPress: opens(`/leagues/${id}/history`) },
          { title: 'Start next season', icon: 'update', onPress: opens(`/leagues/${id}/next-season`) },
          { title: 'Delete league', icon: 'delete', danger: true, onPress: () => deletion.run() },
        ),
      ]}
    />
  );
}
