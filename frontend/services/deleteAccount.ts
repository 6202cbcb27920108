import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from '@/lib/server';
import { signatureShelf } from '@/lib/signatureShelf';
import { endSession } from '@/store/session';
import { api } from './api';
import { forgetCopies } from './keptCopies';

/** Unlike signing out, this also clears the cards and reminders that the device keeps for the account. */
export async function deleteAccount(userId: string, currentPassword: string) {
  await api.post('/me/delete', { currentPassword });
  await endSession({ leftByChoice: true });
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(accountKey(userId, '')));
  await Promise.all([AsyncStorage.multiRemove(keys), forgetCopies(userId), signatureShelf.removeAll(userId)]);
}
