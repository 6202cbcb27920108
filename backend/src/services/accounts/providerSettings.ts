import * as z from 'zod';

// Keys fetched over plain HTTP could be anyone's.
const isTrustworthy = (address: string) =>
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/.test(address);

const provider = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,64}$/, 'Give each provider an id of small letters, digits and dashes'),
  name: z.string('Give each provider a name').min(1),
  issuer: z.url('Give each provider an issuer').refine(isTrustworthy, 'An issuer must be an https address'),
  clientId: z.string('Give each provider a clientId').min(1),
  /** Apple alone: the audience of tokens from an iPhone's own sheet. */
  bundleId: z.string().min(1).optional(),
});
export type Provider = z.infer<typeof provider>;

export const providerSettings = z
  .string()
  .transform((json, check) => {
    try {
      return JSON.parse(json) as unknown;
    } catch {
      check.addIssue('Use a JSON list of { "id", "name", "issuer", "clientId" }');
      return z.NEVER;
    }
  })
  .pipe(z.array(provider))
  .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'Two providers have the same id');
