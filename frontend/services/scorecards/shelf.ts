import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Signatures } from '@bowls/domain/scorecards';
import { accountKey } from '@/lib/server';
import { signatureShelf } from '@/lib/signatureShelf';

function notKept(cause: unknown): never {
  throw new Error('That could not be saved on this device. Free some room on it, then try again.', { cause });
}

/** An account's cards on this device, a key apiece. Nothing here expires, and signing out leaves it alone. */
export function cardShelf<Entry>(name: string) {
  const keyOf = (userId: string, id: string) => accountKey(userId, `${name}|${id}`);
  return {
    holds: (userId: string, key: string) => key.startsWith(keyOf(userId, '')),

    async readAll(userId: string): Promise<Entry[]> {
      const prefix = keyOf(userId, '');
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return (await AsyncStorage.multiGet(keys)).flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
    },

    async read(userId: string, id: string): Promise<Entry | null> {
      return JSON.parse((await AsyncStorage.getItem(keyOf(userId, id))) ?? 'null');
    },

    readSignatures: signatureShelf.read,

    /** Signatures go first, so that no entry is ever there without them. Left out, they stay as they are. */
    async write(userId: string, id: string, entry: Entry, signatures?: Signatures) {
      if (signatures?.signatureA || signatures?.signatureB)
        await signatureShelf.write(userId, id, signatures).catch(notKept);
      else if (signatures) await signatureShelf.remove(userId, id).catch(notKept);
      await AsyncStorage.setItem(keyOf(userId, id), JSON.stringify(entry)).catch(notKept);
    },

    async remove(userId: string, id: string) {
      await AsyncStorage.removeItem(keyOf(userId, id));
      await signatureShelf.remove(userId, id);
    },
  };
}
