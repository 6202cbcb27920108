import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where copies of what was seen are kept. */
export const cacheShelf = {
  /** Android gives AsyncStorage 6 MB in all, and scorecards must always have room. */
  capacity: 2_000_000,
  async readAll(prefix: string) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value ?? ''] as const);
  },
  write: (key: string, value: string) => AsyncStorage.setItem(key, value),
  remove: (keys: string[]) => AsyncStorage.multiRemove(keys),
};
