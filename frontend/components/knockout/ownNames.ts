import { nameKey } from '@bowls/domain/common';
import { MAX_OWN_NAMES } from '@bowls/domain/knockout';
import { recall, remember, useRemembered } from '@/store/remembered';

const KEY = 'own-names';
const NONE: string[] = [];

/** What "This is me" has been said of. A bowler may be "A Lee" in one draw and "Ann Lee" in the next. */
export const useOwnNames = () => useRemembered<string[]>(KEY) ?? NONE;

export function forgetOwnNames(names: string[]) {
  const keys = names.map(nameKey);
  remember(
    KEY,
    recall<string[]>(KEY)?.filter((own) => !keys.includes(nameKey(own))),
  );
}

export const addOwnName = (name: string) =>
  remember(KEY, [...(recall<string[]>(KEY) ?? []), name].slice(-MAX_OWN_NAMES));
