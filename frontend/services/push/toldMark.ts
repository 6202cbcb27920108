import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notice } from '@bowls/domain/notices';
import { takingTurns } from '@/lib/inTurn';
import { accountKey } from '@/lib/server';

// The last notice that this device has told a member of. The open app, its other tabs and the
// background task all go by it, so that each notice is told once and a closed app knows what it missed.

const keyOf = (userId: string) => accountKey(userId, 'told');
const inTurn = takingTurns();

// A device with no room left may tell a notice twice, but still tells it.
const ignore = () => undefined;

export const readTold = async (userId: string) =>
  (await AsyncStorage.getItem(keyOf(userId)).catch(ignore)) ?? undefined;

export const resetTold = (userId: string, upTo: string) =>
  AsyncStorage.setItem(keyOf(userId), upTo).catch(ignore);

/** Takes on the telling of everything up to `upTo`, and gives those of `notices` that nobody has told yet. */
export const claimUntold = (userId: string, upTo: string, notices: Notice[]) =>
  inTurn(async () => {
    const told = Number((await readTold(userId)) ?? -1);
    if (Number(upTo) > told) await resetTold(userId, upTo);
    return notices.filter(({ id }) => Number(id) > told);
  });
