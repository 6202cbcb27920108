import { del, get, set } from 'idb-keyval';
import { type Signatures, UNSIGNED } from '@bowls/domain/scorecards';
import { accountKey } from './server';

const keyOf = (userId: string, name: string) => accountKey(userId, `signatures|${name}`);

export const signatureShelf: typeof import('./signatureShelf').signatureShelf = {
  read: async (userId, name) => (await get<Signatures>(keyOf(userId, name))) ?? UNSIGNED,
  write: (userId, name, signatures) => set(keyOf(userId, name), signatures),
  remove: (userId, name) => del(keyOf(userId, name)),
};
