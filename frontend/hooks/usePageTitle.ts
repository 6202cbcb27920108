import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Names the browser's tab, which is also what a screen reader announces on arriving. */
export function usePageTitle(title: string) {
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront && Platform.OS === 'web') document.title = `${title} · Bowls Club`;
  }, [inFront, title]);
}
