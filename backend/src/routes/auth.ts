import {
  authOptions,
  credentials,
  passwordReset,
  registration,
  resetRequest,
  signedIn,
} from '@bowls/domain/accounts';
import { networkOf } from '../http/network';
import { canMail } from '../mail/sendMail';
import { register, signInWithPassword } from '../services/accounts/passwords';
import { emailResetCode, resetPassword } from '../services/accounts/recovery';
import { signOut } from '../services/accounts/sessions';
import type { Routes } from './types';

export const authRoutes: Routes = async (api, { context }) => {
  const config = { public: true };
  const response = { 200: signedIn };

  api.get(
    '/auth/options',
    {
      config,
      schema: { summary: 'Which providers are set up, and whether email is', response: { 200: authOptions } },
    },
    async () => ({
      providers: context.config.SIGN_IN_PROVIDERS.map(({ id, name, bundleId }) => ({
        id,
        name,
        appleSheet: Boolean(bundleId),
      })),
      mail: canMail(context.config),
    }),
  );

  api.post(
    '/auth/register',
    { config, schema: { summary: 'Create an account', body: registration, response } },
    (request) => register(context, networkOf(request), request.body),
  );

  api.post(
    '/auth/email',
    { config, schema: { summary: 'Sign in', body: credentials, response } },
    (request) => signInWithPassword(context, networkOf(request), request.body),
  );

  api.post(
    '/auth/reset-code',
    { config, schema: { summary: 'Email a reset code, if the address has an account', body: resetRequest } },
    (request) => emailResetCode(context, networkOf(request), request.body.email),
  );

  api.post(
    '/auth/reset',
    {
      config,
      schema: {
        summary: 'Choose a password with a code, ending other sign-ins',
        body: passwordReset,
        response,
      },
    },
    (request) => resetPassword(context, networkOf(request), request.body),
  );

  api.post('/auth/sign-out', { schema: { summary: 'End this sign-in and its streams' } }, ({ caller }) =>
    signOut(context, caller),
  );
};
