import { router } from 'expo-router';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from './Screen';

export function NotFoundPage() {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="search-off"
        title="There is nothing at this address"
        message="The link may be mistyped."
      >
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
