import { Linking, Platform } from 'react-native';
import { askPermission, usePermission } from '@/store/permission';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

const onWeb = Platform.OS === 'web';

const WORDS = {
  unasked: 'Be told of results and new dates without having to look.',
  denied: onWeb
    ? 'Notifications are blocked. News still shows under the bell. To allow them, use the icon beside the address bar.'
    : 'Notifications are blocked. News still shows under the bell.',
};

/** Says why before the system asks, or that the system has said no. */
export function PermissionBanner() {
  const permission = usePermission();
  if (permission !== 'unasked' && permission !== 'denied') return null;
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'good'}
      icon={isDenied ? 'notifications-off' : 'notifications-active'}
      message={WORDS[permission]}
      action={
        isDenied ? (
          !onWeb && <Button kind="plain" label="Open settings" onPress={() => Linking.openSettings()} />
        ) : (
          <Button kind="plain" label="Allow notifications" onPress={askPermission} />
        )
      }
    />
  );
}
