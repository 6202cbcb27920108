import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Toast, dismissToast, useToasts } from '@/store/toasts';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { TARGET, TONES, radius, shadow, space, themed, useColors } from '../theme';
import { BAND_TEXT_GROWTH } from './Band';

export function Toasts() {
  const styles = useStyles();
  const toasts = useToasts((state) => state.toasts);
  const { top } = useSafeAreaInsets();
  return (
    <View role="log" aria-live="polite" aria-label="Messages" style={[styles.stack, { top: top + space.sm }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
}

function ToastCard({ id, tone, title, message, link, onOpen }: Toast) {
  const styles = useStyles();
  const colors = useColors();
  const { ink, icon } = TONES[tone];

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility([title, message].join(' '));
    const timer = setTimeout(dismissToast, tone === 'good' ? 3500 : 9000, id);
    return () => clearTimeout(timer);
  }, [id, tone, title, message]);

  function open() {
    dismissToast(id);
    onOpen?.();
    if (link) router.navigate(link);
  }

  const words = (
    <Column gap="none" style={styles.words}>
      {title ? (
        <Text variant="strong" maxFontSizeMultiplier={BAND_TEXT_GROWTH}>
          {title}
        </Text>
      ) : null}
      <Text numberOfLines={8} maxFontSizeMultiplier={BAND_TEXT_GROWTH}>
        {message}
      </Text>
    </Column>
  );
  return (
    <Row gap="sm" style={[styles.toast, { borderLeftColor: colors[link ? 'main' : ink] }]}>
      <Icon name={link ? 'notifications' : icon} color={link ? 'green' : ink} />
      <Column grow>{link ? <Tappable onPress={open}>{words}</Tappable> : words}</Column>
      <IconButton icon="close" label="Dismiss" onPress={() => dismissToast(id)} style={styles.dismiss} />
    </Row>
  );
}

const useStyles = themed((colors) => ({
  // Clear of Back, so that a toast never stands between a member and the way out.
  stack: {
    position: 'absolute',
    left: TARGET + space.xl,
    right: space.sm,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    paddingLeft: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.control,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.hairline,
    boxShadow: shadow.raised,
  },
  words: { paddingVertical: space.md },
  dismiss: { marginLeft: -space.sm },
}));
