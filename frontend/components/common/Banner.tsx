import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone, radius, space, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  /** With no message there is no banner, so a form can always render its `problem`. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Banner({ message, tone = 'error', icon, action }: Props) {
  const colors = useColors();
  const look = TONES[tone];
  if (!message) return null;
  return (
    <Row gap="sm" wrap style={[styles.banner, { backgroundColor: colors[look.ground] }]}>
      <Icon name={icon ?? look.icon} color={look.ink} size={20} />
      <Text
        color={look.ink}
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control, paddingHorizontal: space.md, paddingVertical: space.sm },
  message: { flexGrow: 1, flexBasis: 180 },
});
