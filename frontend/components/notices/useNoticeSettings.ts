import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NoticeChoices, NoticeSettings } from '@bowls/domain/notices';
import { api } from '@/services/api';

const queryKey = ['me', 'noticeSettings'];
const PATH = '/me/notice-settings';

export const useNoticeSettings = () =>
  useQuery({ queryKey, queryFn: () => api.get<NoticeSettings>(PATH), staleTime: 60_000 });

/** Each of these is answered with the settings as they then stand. */
export function useSettingsWrites() {
  const client = useQueryClient();
  const keep = (settings: NoticeSettings) => void client.setQueryData(queryKey, settings);
  return {
    choose: (choices: NoticeChoices) => api.put<NoticeSettings>(PATH, choices).then(keep),
    setMuted: (id: string, muted: boolean) =>
      api[muted ? 'put' : 'delete']<NoticeSettings>(`/me/mutes/${id}`).then(keep),
    confirmAddress: (code: string) => api.post<NoticeSettings>('/me/email/confirm', { code }).then(keep),
  };
}
