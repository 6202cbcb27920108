import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export type Appearance = 'automatic' | 'light' | 'dark';
const KEY = 'appearance';

export const useAppearance = create<{ choice: Appearance }>(() => ({ choice: 'automatic' }));

export async function restoreAppearance() {
  const choice = await AsyncStorage.getItem(KEY);
  if (choice === 'light' || choice === 'dark') useAppearance.setState({ choice });
}

export function chooseAppearance(choice: Appearance) {
  useAppearance.setState({ choice });
  void AsyncStorage.setItem(KEY, choice);
}
