import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTextScale } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress?: () => void;
  /** A button or pill at the right, in place of the chevron. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function ListRow({ title, detail, icon, onPress, trailing, danger }: Props) {
  // With less room than this for its words, what trails them moves to a line of its own.
  const main = [styles.main, { flexBasis: 150 * useTextScale() }];
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'error' : 'green'} />}
      <Column gap="none" grow>
        <Text variant="strong" color={danger ? 'error' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Column>
      {onPress && !trailing && <Icon name="chevron-right" />}
    </>
  );
  return (
    <Row gap="sm" wrap style={styles.row}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={main}>
          {content}
        </Tappable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
