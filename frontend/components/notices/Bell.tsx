import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { sayCount } from '@bowls/domain/notices';
import { unreadQuery } from '@/services/notices';
import { Text } from '../common/Text';
import { BandButton } from '../shell/BandButton';
import { radius, space, themed } from '../theme';

export function Bell() {
  const styles = useStyles();
  const count = useQuery(unreadQuery).data?.count ?? 0;
  return (
    <View>
      <BandButton
        icon="notifications"
        label={count > 0 ? `Notices, ${sayCount(count)} new` : 'Notices'}
        onPress={() => router.push('/notices')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="warning" centred maxFontSizeMultiplier={1.3} style={styles.count}>
            {sayCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 24,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
    pointerEvents: 'none',
  },
  // At double size the count would hide its bell.
  count: { fontSize: 14, lineHeight: 18 },
}));
