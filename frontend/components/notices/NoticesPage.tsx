import { router } from 'expo-router';
import type { Notice } from '@bowls/domain/notices';
import { usePages } from '@/hooks/usePages';
import { appPath } from '@/lib/navigation';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Paged } from '../common/Paged';
import { Screen } from '../shell/Screen';

export function NoticesPage() {
  const query = usePages<Notice>(['notices'], '/notifications');
  return (
    <Screen title="Notices" parent="/" onRefresh={query.refetch}>
      <Paged query={query}>
        {(notices) => (
          <Card flush>
            {notices.map(({ id, title, body, link }) => (
              <ListRow key={id} title={title} detail={body} onPress={() => router.push(appPath(link))} />
            ))}
          </Card>
        )}
      </Paged>
    </Screen>
  );
}
