import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NoticeChoices, NoticeSettings } from '@bowls/domain/notices';
import { api } from '@/services/api';

const PATH = '/me/notice-settings';

export const settingsQuery = queryOptions({
  queryKey: ['me', 'noticeSettings'],
  queryFn: () => api.get<NoticeSettings>(PATH),
  staleTime: 60_000,
});

export const useNoticeSettings = () => useQuery(settingsQuery);

/** Each of these is answered with the settings as they then stand. */
export function useSettingsWrites() {
  const client = useQueryClient();
  const keep = (settings: NoticeSettings) => void client.setQueryData(settingsQuery.queryKey, settings);
  return {
    choose: (choices: NoticeChoices) => api.put<NoticeSettings>(PATH, choices).then(keep),
    setMuted: (id: string, muted: boolean) =>
      api[muted ? 'put' : 'delete']<NoticeSettings>(`/me/mutes/${id}`).then(keep),
    confirmAddress: (code: string) => api.post<NoticeSettings>('/me/email/confirm', { code }).then(keep),
  };
}
