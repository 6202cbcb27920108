import { Linking, Platform } from 'react-native';
import { askPermission, usePermission } from '@/store/permission';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/layout';

const onWeb = Platform.OS === 'web';

const WORDS = {
  unasked: 'Be told of results and new dates without having to look.',
  denied: onWeb
    ? 'Notifications are blocked. News still shows under the bell. To allow them, use the icon beside the address bar.'
    : 'Notifications are blocked. News still shows under the bell.',
};

/** Says why before the system asks, or that the system has said no. With `onDismiss` it can be put away. */
export function PermissionBanner({ onDismiss }: { onDismiss?: () => void }) {
  const permission = usePermission();
  if (permission !== 'unasked' && permission !== 'denied') return null;
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'good'}
      icon={isDenied ? 'notifications-off' : 'notifications-active'}
      message={WORDS[permission]}
      action={
        <Row gap="sm" wrap style={{ flexShrink: 1, marginLeft: 'auto' }}>
          {!isDenied && <Button kind="plain" label="Allow notifications" onPress={askPermission} />}
          {isDenied && !onWeb && (
            <Button kind="plain" label="Open settings" onPress={() => Linking.openSettings()} />
          )}
          {onDismiss && <Button kind="link" label={isDenied ? 'Hide' : 'Not now'} onPress={onDismiss} />}
        </Row>
      }
    />
  );
}
