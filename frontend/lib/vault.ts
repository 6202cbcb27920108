import * as SecureStore from 'expo-secure-store';
import { SERVER_URL } from './server';

const KEY = `sign-in.${SERVER_URL.replace(/[^\w.-]/g, '_')}`;

// A background task must be able to read the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Where the sign-in is kept. */
export const vault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value: string) => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
  /** Hears another tab sign in or out. A phone has only the one. */
  onChange(_hear: (value: string | null) => void) {},
};
