import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewProps } from 'react-native';
import { radius, themed, useColors } from '../theme';

/** The band and the toasts over it do not scroll, so their words grow only this much with the text size. */
export const BAND_TEXT_GROWTH = 1.35;

/** The green ground, with two faint circles, of headers and of the sign-in panel. */
export function Band({ children, style, circle = 140, ...rest }: ViewProps & { circle?: number }) {
  const colors = useColors();
  const styles = useStyles();
  const size = { width: circle, height: circle };
  return (
    <LinearGradient colors={[colors.band, colors.bandDeep]} style={[styles.band, style]} {...rest}>
      <View style={[styles.circle, size, { top: -circle / 3, left: -circle / 3 }]} />
      <View style={[styles.circle, size, { bottom: -circle / 2, right: -circle / 5 }]} />
      {children}
    </LinearGradient>
  );
}

const useStyles = themed((colors) => ({
  band: { overflow: 'hidden', backgroundColor: colors.band },
  circle: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.bandCircle },
}));
