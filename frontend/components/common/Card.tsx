import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, shadow, space, themed } from '../theme';
import { Tappable } from './Tappable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so put no other button inside it. */
  onPress?: () => void;
  /** No padding, for a card of `ListRow`s. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, flush, style }: Props) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  padded: { padding: space.lg, gap: space.md },
}));
