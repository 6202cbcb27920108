import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space, themed, useIsWide } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** No side padding, for `ListRow`s. */
  flush?: boolean;
}

/** `above` is drawn over the sheet, in the same modal layer. */
export function SheetFrame({
  title,
  onClose,
  children,
  footer,
  flush,
  above,
}: SheetProps & { above?: ReactNode }) {
  const styles = useStyles();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.middle, { paddingTop: top + space.xl }]}
      >
        <Pressable style={StyleSheet.absoluteFill} onPress={onClose} aria-hidden tabIndex={-1} />
        <View style={[styles.sheet, wide && styles.dialog, { paddingBottom: bottom + space.lg }]}>
          <Row style={styles.head}>
            <Text variant="heading" level={2} grow>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!flush && styles.padded}
          >
            {children}
          </ScrollView>
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  middle: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.raised,
  },
  dialog: { width: 520, marginBottom: space.xl, borderRadius: radius.sheet },
  head: { padding: space.sm, paddingLeft: space.lg },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg },
}));
