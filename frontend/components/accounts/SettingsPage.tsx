import { router } from 'expo-router';
import { useChosenClub, useIsAdmin } from '@/hooks/useClubs';
import { useMe } from '@/hooks/useMe';
import { signOut } from '@/services/accounts';
import { chooseAppearance, useAppearance } from '@/store/appearance';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Choice } from '../forms/Choice';
import { Screen } from '../shell/Screen';

const APPEARANCES = [
  { value: 'automatic', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsPage() {
  const me = useMe().data;
  const club = useChosenClub();
  const isAdmin = useIsAdmin(club?.id);
  const appearance = useAppearance((state) => state.choice);
  return (
    <Screen title="Settings" subtitle={me?.displayName} parent="/">
      <Card flush>
        <ListRow
          icon="groups"
          title="Clubs"
          detail="Find, follow or create a club"
          onPress={() => router.push('/clubs')}
        />
        {isAdmin && (
          <ListRow
            icon="restore-from-trash"
            title="Deleted items"
            detail={club?.name}
            onPress={() => router.push('/settings/deleted')}
          />
        )}
      </Card>
      <Card>
        <Choice label="Appearance" options={APPEARANCES} value={appearance} onChange={chooseAppearance} />
      </Card>
      <Button kind="plain" icon="logout" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
