import type { LiveEvent } from '@bowls/domain/live';
import type { Setting } from '../tools/client';

/** Each end is side A's shots, or side B's with a minus sign. */
type Played = { sideA: string; sideB: string; ends: number[] };

async function enterEvent({ admin, club }: Setting, title: string, games: Played[]) {
  const event = await admin.post<LiveEvent>('/live-events', { clubId: club.id, title, games });
  const path = `/live-events/${event.id}`;
  for (const [position, { id }] of event.games.entries()) {
    for (const [index, shots] of (games[position]?.ends ?? []).entries()) {
      const end = { endNo: index + 1, shotsA: Math.max(shots, 0), shotsB: Math.max(-shots, 0) };
      await admin.post(`${path}/games/${id}/ends`, end);
    }
  }
  return path;
}

export async function enterLiveEvents(setting: Setting) {
  const earlier = await enterEvent(setting, 'Two Woods final', [
    { sideA: 'Ada Sample', sideB: 'Ben Madeup', ends: [1, 2, -1, -2, 1, 1, -1, 2, 1] },
  ]);
  await setting.admin.post(`${earlier}/finish`);
  await enterEvent(setting, 'Willow Bank v Fablewick', [
    { sideA: 'Cora Example', sideB: 'Dev Fable', ends: [2, -1, 3, -2, -1, 4, 1] },
    { sideA: 'Eric Pretend', sideB: 'Fay Mockford', ends: [-3, 1, -2, 2, -1] },
  ]);
}
