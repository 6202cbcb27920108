import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Club } from '@bowls/domain/clubs';
import { chooseClub, useMyClubs } from '@/hooks/useClubs';
import { Icon } from '../common/Icon';
import { type MenuEntry, MenuSheet } from '../common/Menu';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { BAND_TEXT_GROWTH } from '../shell/Band';
import { space } from '../theme';
import { describeClub } from './describeClub';

export function ClubSwitcher({ club }: { club: Club }) {
  const [open, setOpen] = useState(false);
  const entries = (useMyClubs().data?.items ?? []).map((other): MenuEntry => ({
    title: other.name,
    detail: describeClub(other),
    icon: other.id === club.id ? 'check-circle' : 'radio-button-unchecked',
    onPress: () => chooseClub(other.id),
  }));
  return (
    <>
      <Tappable
        aria-label={`${club.name}, switch club`}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Text
          variant="strong"
          color="onBand"
          numberOfLines={1}
          maxFontSizeMultiplier={BAND_TEXT_GROWTH}
          style={styles.name}
        >
          {club.name}
        </Text>
        <Icon name="expand-more" color="onBand" />
      </Tappable>
      {open && (
        <MenuSheet
          title="Your clubs"
          entries={[
            ...entries,
            { title: 'Find or create a club', icon: 'search', onPress: () => router.push('/clubs') },
          ]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes only a line's height in the band.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -space.md,
  },
  name: { flexShrink: 1 },
});
