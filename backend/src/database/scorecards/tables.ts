import type { Format } from '@bowls/domain/common';

declare module '../tables' {
  interface Tables {
    scorecards: {
      id: string;
      key: string;
      clubId: string;
      senderId: string;
      competitionName: string | null;
      format: Format;
      sideA: string;
      sideB: string;
      /** JSON: a sent card never changes, and is always read whole. */
      ends: string;
      playedAt: string;
      sentAt: string;
      /** A removed card's row stays, so that its key is not reused and a late retry cannot bring it back. */
      removedAt: string | null;
      signatureA: string | null;
      signatureB: string | null;
    };
  }
}
