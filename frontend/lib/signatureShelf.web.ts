import { del, delMany, get, keys, set } from 'idb-keyval';
import { type Signatures, UNSIGNED } from '@bowls/domain/scorecards';
import { accountKey } from './server';

const keyOf = (userId: string, name: string) => accountKey(userId, `signatures|${name}`);

export const signatureShelf: typeof import('./signatureShelf').signatureShelf = {
  read: async (userId, name) => (await get<Signatures>(keyOf(userId, name))) ?? UNSIGNED,
  write: (userId, name, signatures) => set(keyOf(userId, name), signatures),
  remove: (userId, name) => del(keyOf(userId, name)),
  removeAll: async (userId) =>
    delMany((await keys<string>()).filter((key) => key.startsWith(keyOf(userId, '')))),
};
