import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/store/confirm';

/** Asks before unsaved typing is left behind. After saving, navigate inside the returned function. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const path = usePathname();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = { title: 'Leave without saving?', message: 'What you typed will be lost.' };
    const mayLeave =
      saved.current || (await confirm({ ...question, action: 'Leave', cancel: 'Stay', danger: true }));
    if (mayLeave) navigation.dispatch(data.action);
    // A browser's own Back has already changed the address.
    else if (Platform.OS === 'web' && location.pathname !== path) history.forward();
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return (navigate: () => void) => {
    saved.current = true;
    navigate();
  };
}
