import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../theme';

export type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

// The keys that react-native-web leaves out: it takes Space only on a button, and Enter on anything but a link.
const MISSING_KEYS: Record<string, string> = {
  link: 'Enter',
  radio: ' ',
  tab: ' ',
};

/** The base of everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, disabled, role = 'button', ...rest }: TappableProps) {
  function onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (disabled || event.key !== MISSING_KEYS[role]) return;
    event.preventDefault();
    rest.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && { onKeyDown })}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  dimmed: { opacity: 0.6 },
});
