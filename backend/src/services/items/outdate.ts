import { type ItemsOf, raiseRevisions } from '../../database/items/outdate';
import type { Write } from '../transact';

/** Items are cached by revision, so they need a new one when a time zone or a name that they show changes. */
export async function outdateItems({ db, signal }: Write, of: ItemsOf) {
  for (const change of await raiseRevisions(db, of)) signal({ type: 'change', change });
}
