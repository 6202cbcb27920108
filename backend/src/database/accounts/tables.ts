import '../tables';

declare module '../tables' {
  interface Tables {
    /** How often something has been tried in the period that ends at `expiresAt`. */
    attempts: { key: string; count: number; expiresAt: string };
    identities: { issuer: string; subject: string; userId: string };
    /** Social sign-ins that have begun and not finished. */
    nonces: { nonceHash: string; expiresAt: string };
  }
}
