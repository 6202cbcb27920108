import type { LiveEnd, LiveEvent } from '@bowls/domain/live';

declare module '../tables' {
  interface Tables {
    liveEvents: Pick<LiveEvent, 'id' | 'status'>;
    liveGames: { id: string; eventId: string; position: number; sideA: string; sideB: string };
    liveEnds: LiveEnd & { gameId: string };
  }
}
