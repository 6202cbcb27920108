import { useQueryClient } from '@tanstack/react-query';
import type { Change } from '@bowls/domain/items';
import type { League } from '@bowls/domain/league';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack } from '@/lib/navigation';
import { acceptChange } from '@/services/items';
import { toast } from '@/store/toasts';

/** Guards unsaved typing, and gives the way out once fixtures have been saved. */
export function useFinish(league: League, unsaved: boolean) {
  const client = useQueryClient();
  const leave = useLeaveGuard(unsaved);
  return ({ change }: { change: Change }, message: string) => {
    acceptChange(client, change);
    toast.good(message);
    leave(() => goBack(`/leagues/${league.id}?view=fixtures`));
  };
}
