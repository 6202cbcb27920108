import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { onWriteByOtherTab } from '@/lib/deviceStorage';
import { accountKey } from '@/lib/server';
import { toast } from './toasts';

// Small things that an account keeps on this device: the chosen club, "this is me", unsaved lists.
const useStore = create<{ prefix: string; values: Record<string, unknown> }>(() => ({
  prefix: '',
  values: {},
}));

/** Runs before any member's screen is drawn, so that reading is instant from then on. */
export async function restoreRemembered(userId: string) {
  const prefix = accountKey(userId, 'remembered|');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = (await AsyncStorage.multiGet(keys)).map(([key, json]) => [
    key.slice(prefix.length),
    JSON.parse(json ?? 'null'),
  ]);
  useStore.setState({ prefix, values: Object.fromEntries(entries) });
}

export const recall = <Value>(name: string) => useStore.getState().values[name] as Value | undefined;

export const useRemembered = <Value>(name: string) =>
  useStore((state) => state.values[name] as Value | undefined);

/** `undefined` forgets. */
export function remember(name: string, value: unknown) {
  const { prefix, values } = useStore.getState();
  useStore.setState({ values: { ...values, [name]: value } });
  const key = prefix + name;
  (value === undefined
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value))
  ).catch(() => toast.warning('This device is out of room, so that will be forgotten when the app closes.'));
}

/** Keeps one value the same in all of a browser's tabs, so that none saves over another's. */
export function shareBetweenTabs(name: string) {
  onWriteByOtherTab((key, json) => {
    const { prefix, values } = useStore.getState();
    if (key === prefix + name)
      useStore.setState({ values: { ...values, [name]: JSON.parse(json ?? 'null') } });
  });
}
