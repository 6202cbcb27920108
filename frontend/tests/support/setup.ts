import { configure } from '@testing-library/react-native';
import './notificationCentre';
import './taskScheduler';

configure({ asyncUtilTimeout: 20_000 });

// Hermes, which runs the phone app, lacks these.
for (const name of ['Locale', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'supportedValuesOf']) {
  Reflect.deleteProperty(Intl, name);
}

// Only native modules are stood in for.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));
jest.mock('@/lib/ids', () => ({ newId: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});

// A real server answers when it answers, not inside act().
const logError = console.error;
console.error = (...parts) =>
  /not wrapped in act|not configured to support act/.test(String(parts[0])) || logError(...parts);
