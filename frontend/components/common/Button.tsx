import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Palette, radius, space, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const KINDS = {
  main: { ink: 'onMain', ground: 'main', edge: 'main' },
  tinted: { ink: 'green', ground: 'greenTint', edge: 'greenTint' },
  plain: { ink: 'text', ground: 'card', edge: 'outline' },
  danger: { ink: 'error', ground: 'errorTint', edge: 'errorTint' },
  link: { ink: 'green' },
} satisfies Record<string, { ink: keyof Palette; ground?: keyof Palette; edge?: keyof Palette }>;

interface Props extends Omit<TappableProps, 'onPress'> {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'main', icon, busy, grow, disabled, style, ...rest }: Props) {
  const colors = useColors();
  const look = KINDS[kind];
  const paint =
    'ground' in look ? { backgroundColor: colors[look.ground], borderColor: colors[look.edge] } : styles.bare;
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, paint, grow && styles.grow, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[look.ink]} aria-label="Working" />
      ) : (
        icon && <Icon name={icon} color={look.ink} size={20} />
      )}
      <Text variant="label" color={look.ink} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: keyof Palette;
}

export function IconButton({ icon, label, onPress, color, style, ...rest }: IconButtonProps) {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.round, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  bare: { borderWidth: 0, paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
