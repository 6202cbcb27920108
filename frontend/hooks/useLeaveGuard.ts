import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/store/confirm';

/** Asks before unsaved typing is left behind. After saving, navigate inside the returned function. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = { title: 'Leave without saving?', message: 'What you typed will be lost.' };
    const mayLeave =
      saved.current || (await confirm({ ...question, action: 'Leave', cancel: 'Stay', danger: true }));
    if (mayLeave) navigation.dispatch(data.action);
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
