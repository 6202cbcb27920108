import { type Href, router } from 'expo-router';
import { ITEM_KINDS, type ItemHead, type ItemKind, itemPath } from '@bowls/domain/items';
import { api } from '@/services/api';
import { confirm } from '@/store/confirm';
import { toast } from '@/store/toasts';
import { useAction } from './useAction';

/** Asks, deletes, and returns to the list at `home`. */
export const useDeleteItem = (kind: ItemKind, item: ItemHead, home: Href) =>
  useAction(async () => {
    const agreed = await confirm({
      title: `Delete ${item.name}?`,
      message: 'Members will no longer see it. You can bring it back from Deleted items, in Settings.',
      action: `Delete ${ITEM_KINDS[kind].noun}`,
      danger: true,
    });
    if (!agreed) return;
    await api.delete(itemPath(kind, item.id));
    router.dismissTo(home);
    toast.good(`${item.name} deleted`);
  });
