import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { askPermission } from '@/store/permission';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { TONES, radius, space, useColors, useTextScale } from '../theme';

const LOOKS = {
  unasked: {
    tone: TONES.good,
    icon: 'notifications-active',
    title: 'Allow notifications',
    detail: 'Be told of results and dates',
    dismiss: 'Not now',
    onPress: askPermission,
  },
  denied: {
    tone: TONES.warning,
    icon: 'notifications-off',
    title: 'Notifications are blocked',
    detail: 'See how to allow them',
    dismiss: 'Hide',
    onPress: () => router.push('/settings/notifications'),
  },
} as const;

/** PermissionBanner in one short row, for Home, where the club's own news comes first. */
export function PermissionRow({
  permission,
  onDismiss,
}: {
  permission: keyof typeof LOOKS;
  onDismiss: () => void;
}) {
  const colors = useColors();
  const hasRoomForIcon = useTextScale() < 1.5;
  const { tone, icon, title, detail, dismiss, onPress } = LOOKS[permission];
  return (
    <Row gap="none" style={[styles.row, { backgroundColor: colors[tone.ground] }]}>
      <Tappable aria-label={title} accessibilityHint={detail} onPress={() => onPress()} style={styles.action}>
        {hasRoomForIcon && <Icon name={icon} color={tone.ink} size={20} />}
        <Column gap="none" grow>
          <Text variant="smallStrong" color={tone.ink} style={styles.title}>
            {title}
          </Text>
          <Text variant="small" color={tone.ink}>
            {detail}
          </Text>
        </Column>
      </Tappable>
      <IconButton icon="close" label={dismiss} color={tone.ink} onPress={onDismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.control },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  title: { textDecorationLine: 'underline' },
});
