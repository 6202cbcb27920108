import { useQueryClient } from '@tanstack/react-query';
import type { Competition } from '@bowls/domain/knockout';
import { api } from '@/services/api';
import { refusedAs } from '@/services/failure';
import { acceptItem } from '@/services/items';
import { confirm } from '@/store/confirm';
import { competitionPath } from './CompetitionGate';

/** Makes a write that answers with the whole competition, and shows the answer on every screen. */
export function useCompetitionWrite(id: string) {
  const client = useQueryClient();
  return async (method: 'put' | 'post', rest: string, body: object) => {
    const saved = await api[method]<Competition>(competitionPath(id, rest), body);
    acceptItem(client, saved);
    return saved;
  };
}

/** Sends a change, and if it would clear later results, lists them and asks. Resolves to null for a "no". */
export async function clearingIfAgreed<Answer>(send: (confirmClear: boolean) => Promise<Answer>) {
  try {
    return await send(false);
  } catch (error) {
    if (!refusedAs(error, 'would_clear_results')) throw error;
    const agreed = await confirm({
      title: 'Clear later results?',
      message: `${error.message} Dates and venues will stay.`,
      lines: error.answer?.details?.lines as string[],
      action: 'Clear and save',
      danger: true,
    });
    return agreed ? send(true) : null;
  }
}
