import { View } from 'react-native';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { PAGE_WIDTH, space, themed } from '../theme';

interface Props {
  views: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

export function ViewTabs({ views, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {views.map((view) => {
          const chosen = view.value === value;
          return (
            <Tappable
              key={view.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(view.value)}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Text variant="label" color={chosen ? 'green' : 'quiet'}>
                {view.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.hairline },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    paddingHorizontal: space.lg,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.green },
}));
