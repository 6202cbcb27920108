import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useColors } from '../theme';

export function CrashPage({ retry }: ErrorBoundaryProps) {
  useEffect(() => void hideAsync(), []);
  // In a browser the usual cause is a screen's script that did not arrive, which only a reload fetches again.
  const startAgain = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <View role="main" style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().page }}>
      <EmptyState icon="error" title="Something went wrong" message="Everything that you had saved is safe.">
        <Button label="Try again" icon="refresh" onPress={startAgain} />
      </EmptyState>
    </View>
  );
}
