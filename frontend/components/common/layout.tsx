import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space } from '../theme';

interface Props extends ViewProps {
  gap?: Space | 'none';
  /** Takes the spare room in its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
