import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { emailAddress, profile } from '@bowls/domain/accounts';
import { Refusal } from '@bowls/domain/common';
import type { Context } from '../../context';
import type { Provider } from './providerSettings';

const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;

const discoveryDocument = z.object({
  authorization_endpoint: z.url({ protocol: /^https?$/ }),
  jwks_uri: z.url({ protocol: /^https?$/ }),
  response_types_supported: z.array(z.string()),
  scopes_supported: z.array(z.string()).default(['profile']),
});

async function fetchIssuer(issuer: string) {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  const document = discoveryDocument.parse(await response.json());
  const { createRemoteJWKSet } = await import('jose');
  return { ...document, keys: createRemoteJWKSet(new URL(document.jwks_uri)) };
}

const issuers = new LRUCache({ max: 20, ttl: 86_400_000, fetchMethod: fetchIssuer });

function unreachable({ log }: Context, { name, issuer }: Provider, error: unknown): never {
  log.warn(`The sign-in provider at ${issuer} failed: ${String(error)}`);
  throw new Refusal('unavailable', 'provider_unreachable', `${name} can't be reached. Please try again.`);
}

const discover = (context: Context, provider: Provider) =>
  issuers.forceFetch(provider.issuer).catch((error) => unreachable(context, provider, error));

/** The token comes back through the browser, so no client secret is needed. A form post keeps it out of logs. */
export async function signInPage(
  context: Context,
  provider: Provider,
  request: { redirect_uri: string; state: string; nonce: string },
) {
  const issuer = await discover(context, provider);
  const url = new URL(issuer.authorization_endpoint);
  const parameters = {
    ...request,
    client_id: provider.clientId,
    response_mode: 'form_post',
    // Apple gives a token only along with a code, and calls the profile scope "name".
    response_type: issuer.response_types_supported.includes('id_token') ? 'id_token' : 'code id_token',
    scope: `openid email ${issuer.scopes_supported.includes('profile') ? 'profile' : 'name'}`,
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  // Apple reads spaces only as %20.
  url.search = url.search.replaceAll('+', '%20');
  return url.href;
}

const identityClaims = z.object({
  sub: z.string().regex(/^[ -~]{1,255}$/),
  nonce: z.string(),
  aud: z.union([z.string().transform((only) => [only]), z.array(z.string())]),
  email: emailAddress.optional().catch(undefined),
  // Apple may send the flag as text.
  email_verified: z
    .unknown()
    .optional()
    .transform((flag) => flag === true || flag === 'true'),
  name: profile.shape.displayName.optional().catch(undefined),
});
export type IdentityClaims = z.infer<typeof identityClaims>;

/** Undefined unless the signature, issuer, audience and expiry all hold. The nonce is the caller's to check. */
export async function verifiedClaims(context: Context, provider: Provider, idToken: string) {
  const { keys } = await discover(context, provider);
  const { jwtVerify, errors } = await import('jose');
  const audience = [provider.clientId, provider.bundleId ?? provider.clientId];
  try {
    const { payload } = await jwtVerify(idToken, keys, {
      issuer: provider.issuer,
      audience,
      requiredClaims: ['exp'],
      currentDate: context.now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    const claims = identityClaims.safeParse(payload).data;
    // A token that is meant for someone else as well could have come from them.
    return claims?.aud.every((name) => audience.includes(name)) ? claims : undefined;
  } catch (error) {
    const isTokensFault =
      error instanceof errors.JOSEError &&
      !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(error.code);
    return isTokensFault ? undefined : unreachable(context, provider, error);
  }
}
