import * as z from 'zod';
import { profile } from './schemas';

export const authOptions = z.object({
  providers: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      appleSheet: z.boolean().describe("An iPhone uses Apple's own sheet for this provider, not a browser"),
    }),
  ),
  mail: z.boolean().describe('Whether the server can send email'),
});
export type AuthOptions = z.infer<typeof authOptions>;
export type ProviderOption = AuthOptions['providers'][number];

/** Where the browser is sent once the provider has answered. */
export const RETURN_ADDRESSES = { web: '/signed-in', phone: 'bowls://signed-in' };

const provider = z.string().max(64);
export const MAX_ID_TOKEN = 8192;

export const socialRequest = z.object({ provider, app: z.enum(['web', 'phone']) });
export type SocialRequest = z.infer<typeof socialRequest>;

export const socialStart = z.object({
  url: z.string().describe("The provider's sign-in page"),
  state: z.string(),
  nonce: z.string().describe('Kept by the app, and sent back with the identity token'),
  nonceHash: z.string().describe("What the provider is given, and so the token's nonce claim"),
});
export type SocialStart = z.infer<typeof socialStart>;

export const socialSignIn = z.object({
  provider,
  idToken: z.string().max(MAX_ID_TOKEN),
  nonce: z
    .string()
    .max(64)
    .optional()
    .describe('From POST /auth/social/start. Needed unless the provider was given it in place of its hash'),
  displayName: profile.shape.displayName.optional().describe('For a new account whose token has no name'),
});
export type SocialSignIn = z.infer<typeof socialSignIn>;
