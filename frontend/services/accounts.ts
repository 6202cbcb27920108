import type { Credentials, Registration, SignedIn } from '@bowls/domain/accounts';
import { beginSession, endSession, useSession } from '@/store/session';
import { api } from './api';
import { forgetCopies } from './keptCopies';

const enter = ({ token, user }: SignedIn) => beginSession({ token, userId: user.id });

export const signIn = (credentials: Credentials) =>
  api.post<SignedIn>('/auth/email', credentials).then(enter);

export const register = (registration: Registration) =>
  api.post<SignedIn>('/auth/register', registration).then(enter);

/** Works with no signal too: the device forgets the token even if the server can't be told. */
export async function signOut() {
  const { session } = useSession.getState();
  api.post('/auth/sign-out').catch(() => {});
  await endSession({ leftByChoice: true });
  if (session) await forgetCopies(session.userId);
}
