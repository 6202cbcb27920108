import { sayInstant } from '@bowls/domain/common';
import { type HistoryLine, type ItemHead, type ItemKind, itemPath } from '@bowls/domain/items';
import { usePages } from '@/hooks/usePages';
import { appPath } from '@/lib/navigation';
import { Card } from '../common/Card';
import { Column } from '../common/layout';
import { Paged } from '../common/Paged';
import { Text } from '../common/Text';
import { ItemGate } from '../shell/ItemGate';
import { Screen } from '../shell/Screen';

export function HistoryPage({ kind }: { kind: ItemKind }) {
  return (
    <ItemGate kind={kind} parent="/" adminOnly>
      {(item) => <History path={itemPath(kind, item.id)} item={item} />}
    </ItemGate>
  );
}

function History({ path, item }: { path: string; item: ItemHead }) {
  const query = usePages<HistoryLine>(['history', item.id], `${path}/history`);
  return (
    <Screen title="History" subtitle={item.name} parent={appPath(path)} onRefresh={query.refetch}>
      <Paged query={query}>
        {(lines) =>
          lines.map(({ id, at, by, summary, was }) => (
            <Card key={id}>
              <Column gap="xs">
                <Text variant="strong">{summary}</Text>
                {was ? <Text>Was: {was}</Text> : null}
                <Text variant="small" color="quiet">
                  {by} · {sayInstant(at, item.timeZone)}
                </Text>
              </Column>
            </Card>
          ))
        }
      </Paged>
    </Screen>
  );
}
