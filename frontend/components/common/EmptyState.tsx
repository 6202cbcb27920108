import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themed } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <Column style={styles.frame}>
      <View style={styles.square}>
        <Icon name={icon} color="green" size={36} />
      </View>
      <Text variant="heading" level={2} centred>
        {title}
      </Text>
      <Text color="quiet" centred>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 420,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  square: { padding: space.lg, borderRadius: radius.sheet, backgroundColor: colors.greenTint },
}));
