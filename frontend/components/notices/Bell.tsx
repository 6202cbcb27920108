import { router } from 'expo-router';
import { BandButton } from '../shell/BandButton';

export function Bell() {
  return <BandButton icon="notifications" label="Notices" onPress={() => router.push('/notices')} />;
}
