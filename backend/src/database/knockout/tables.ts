import type { Format } from '@bowls/domain/common';
import type { DrawRequest, Entrant, Tie } from '@bowls/domain/knockout';
import type { Flag } from '../tables';

export type TieRow = Omit<Tie, 'isBye' | 'isAutomatic'> & {
  isBye: Flag;
  isAutomatic: Flag;
  /** Round and slot as one number, so that a path through the draw is one look-up in one index. */
  place: number;
};

declare module '../tables' {
  interface Tables {
    competitions: {
      id: string;
      format: Format;
      notes: string;
      /** JSON: a date by round. */
      playBy: string;
      drawMode: NonNullable<DrawRequest['mode']> | null;
      drawOrder: NonNullable<DrawRequest['order']> | null;
      drawnById: string | null;
      drawnAt: string | null;
      finalRound: number;
    };
    entrants: Entrant & { competitionId: string; position: number };
    ties: TieRow;
  }
}
