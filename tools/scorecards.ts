import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { type CardEnd, type CardToSend, UNSIGNED } from '@bowls/domain/scorecards';

/** `endsOf(3, -1)` is three shots to side A, then one to side B. */
export const endsOf = (...shots: number[]): CardEnd[] =>
  shots.map((won, index) => ({ endNo: index + 1, scorer: won > 0 ? 'A' : 'B', shots: Math.abs(won) }));

/** A body for POST /scorecards. */
export const finishedCard = (clubId: string, details: Partial<CardToSend> = {}): CardToSend => ({
  id: randomUUID(),
  clubId,
  competitionName: 'Club Singles',
  format: 'singles',
  sideA: 'Ann',
  sideB: 'Bob',
  ends: endsOf(3, -1, 2),
  playedAt: '2027-05-08T13:00:00.000Z',
  status: 'finished',
  ...UNSIGNED,
  ...details,
});

/** A made-up signature as a base64 PNG: a line of loops. */
export function squiggle(loops = 5) {
  const png = new PNG({ width: 600, height: 240 });
  png.data.fill(255);
  for (let along = 0; along < 1; along += 0.0002) {
    const turn = along * loops * 2 * Math.PI;
    const x = Math.round(80 + 440 * along + 36 * Math.cos(turn));
    const y = Math.round(120 + (75 - 55 * along) * Math.sin(turn));
    for (let dot = 0; dot < 16; dot++) {
      const at = 4 * ((y + (dot >> 2)) * png.width + x + (dot % 4));
      png.data.fill(24, at, at + 3);
    }
  }
  return PNG.sync.write(png).toString('base64');
}
