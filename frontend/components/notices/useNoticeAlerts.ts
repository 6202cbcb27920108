import { usePushMessages } from '@/hooks/usePush';
import { appPath } from '@/lib/navigation';
import { toast } from '@/store/toasts';

export function useNoticeAlerts() {
  usePushMessages(({ event, data }) => {
    if (event === 'notice') toast.plain(data.body, { title: data.title, link: appPath(data.link) });
  });
}
