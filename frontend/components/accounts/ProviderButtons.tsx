import { useLocalSearchParams } from 'expo-router';
import type { ProviderOption } from '@bowls/domain/accounts';
import { useAction } from '@/hooks/useAction';
import { useAuthOptions } from '@/hooks/useAuthOptions';
import { signInWith } from '@/services/accounts';
import { Button } from '../common/Button';

export function ProviderButtons() {
  const providers = useAuthOptions().data?.providers ?? [];
  return providers.map((provider) => <ProviderButton key={provider.id} provider={provider} />);
}

function ProviderButton({ provider }: { provider: ProviderOption }) {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { run, busy } = useAction(() => signInWith(provider, next));
  return <Button kind="plain" label={`Continue with ${provider.name}`} onPress={run} busy={busy} />;
}
