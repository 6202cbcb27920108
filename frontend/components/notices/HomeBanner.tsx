import { applyUpdate, useHasUpdate } from '@/lib/serviceWorker';
import { usePermission } from '@/store/permission';
import { remember, useRemembered } from '@/store/remembered';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { PermissionRow } from './PermissionRow';
import { useNoticeSettings } from './useNoticeSettings';

const DISMISSED = 'permissionBannerDismissed';

/** At most one thing that the app has to say about itself. On Home nothing is half typed, so it is safe to act on. */
export function HomeBanner({ isFirstTab }: { isFirstTab: boolean }) {
  const hasUpdate = useHasUpdate();
  const permission = usePermission();
  const dismissed = useRemembered(DISMISSED);
  const pushOptIn = useNoticeSettings().data?.pushOptIn;

  if (hasUpdate) {
    const update = <Button kind="plain" label="Update" onPress={applyUpdate} />;
    return (
      <Banner tone="good" icon="system-update" message="A new version of the app is ready." action={update} />
    );
  }
  if (!isFirstTab || (permission !== 'unasked' && permission !== 'denied')) return null;
  // Shown before the settings arrive too, so that the list below does not jump.
  if (pushOptIn === false || dismissed === permission) return null;
  return <PermissionRow permission={permission} onDismiss={() => remember(DISMISSED, permission)} />;
}
