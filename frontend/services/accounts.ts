import { Platform } from 'react-native';
import type {
  Credentials,
  PasswordReset,
  ProviderOption,
  Registration,
  SignedIn,
  SocialStart,
} from '@bowls/domain/accounts';
import { type ProviderAnswer, type Visit, askProvider } from '@/lib/provider';
import { beginSession, endSession, useSession } from '@/store/session';
import { api } from './api';
import { forgetCopies } from './keptCopies';

async function enter(path: string, body: object) {
  const { token, user } = await api.post<SignedIn>(path, body);
  await beginSession({ token, userId: user.id });
}

export const signIn = (credentials: Credentials) => enter('/auth/email', credentials);

export const register = (registration: Registration) => enter('/auth/register', registration);

export const resetPassword = (reset: PasswordReset) => enter('/auth/reset', reset);

export const finishVisit = ({ provider, nonce }: Visit, { idToken, displayName }: ProviderAnswer) =>
  enter('/auth/social', { provider: provider.id, nonce, idToken, displayName: displayName || undefined });

export async function signInWith(provider: ProviderOption, next?: string) {
  const app = Platform.OS === 'web' ? 'web' : 'phone';
  const start = await api.post<SocialStart>('/auth/social/start', { provider: provider.id, app });
  const visit = { ...start, provider, next };
  const answer = await askProvider(visit);
  if (answer) await finishVisit(visit, answer);
}

/** Works with no signal too: the device forgets the token even if the server can't be told. */
export async function signOut() {
  const { session } = useSession.getState();
  api.post('/auth/sign-out').catch(() => {});
  await endSession({ leftByChoice: true });
  if (session) await forgetCopies(session.userId);
}
