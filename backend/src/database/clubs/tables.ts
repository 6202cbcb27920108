import '../tables';

declare module '../tables' {
  interface Tables {
    invitations: { id: string; codeHash: string; clubId: string; invitedBy: string; expiresAt: string };
    /** A club asks one association at a time. */
    joinRequests: { clubId: string; associationId: string };
  }
}
