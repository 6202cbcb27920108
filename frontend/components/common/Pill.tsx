import { StyleSheet } from 'react-native';
import { TONES, type Tone, radius, space, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function Pill({ label, tone = 'plain', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { ink, ground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant="tag" color={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: radius.round,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
});
