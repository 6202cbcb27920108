import { useQuery } from '@tanstack/react-query';
import type { Club } from '@bowls/domain/clubs';
import type { List } from '@bowls/domain/common';
import { chooseClub } from '@/hooks/useClubs';
import { api } from '@/services/api';
import { toast } from '@/store/toasts';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { describeClub } from './describeClub';
import { RowButton } from './RowButton';

async function restore({ id, name }: Club) {
  await api.post(`/clubs/${id}/restore`);
  chooseClub(id);
  toast.good(`${name} restored`);
}

export function DeletedClubs() {
  const query = useQuery({
    queryKey: ['me', 'deletedClubs'],
    queryFn: () => api.get<List<Club>>('/me/deleted-clubs'),
  });
  if (!query.data?.items.length) return null;
  return (
    <Section title="Deleted">
      <Card flush>
        {query.data.items.map((club) => (
          <ListRow
            key={club.id}
            title={club.name}
            detail={describeClub(club)}
            trailing={
              <RowButton kind="tinted" label="Restore" about={club.name} action={() => restore(club)} />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
