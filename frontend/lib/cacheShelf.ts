import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where copies of what was seen are kept. */
export const cacheShelf = {
  /** Android gives AsyncStorage 6 MB in all, and scorecards must always have room. */
  capacity: 2_000_000,
  keys: () => AsyncStorage.getAllKeys(),
  read: async (key: string) => (await AsyncStorage.getItem(key)) ?? undefined,
  write: (key: string, value: string) => AsyncStorage.setItem(key, value),
  remove: (key: string) => AsyncStorage.removeItem(key),
};
