import { credentials, registration, signedIn, user } from '@bowls/domain/accounts';
import { register, signInWithPassword } from '../services/accounts/passwords';
import { profileOf } from '../services/accounts/profile';
import { signOut } from '../services/accounts/sessions';
import type { Routes } from './types';

export const authRoutes: Routes = async (api, { context }) => {
  api.post(
    '/auth/register',
    {
      config: { public: true },
      schema: { summary: 'Create an account', body: registration, response: { 200: signedIn } },
    },
    ({ body }) => register(context, body),
  );

  api.post(
    '/auth/email',
    {
      config: { public: true },
      schema: { summary: 'Sign in', body: credentials, response: { 200: signedIn } },
    },
    ({ body }) => signInWithPassword(context, body),
  );

  api.post('/auth/sign-out', { schema: { summary: 'End this sign-in and its streams' } }, ({ caller }) =>
    signOut(context, caller),
  );

  api.get('/me', { schema: { summary: 'The signed-in member', response: { 200: user } } }, ({ caller }) =>
    profileOf(context, caller.id),
  );
};
