import type { Setting } from '../tools/client';
import { endsOf, finishedCard, squiggle } from '../tools/scorecards';
import { daysFromToday } from './days';

export async function enterScorecards({ admin, bowler, club }: Setting) {
  const daysAgo = (days: number) => `${daysFromToday(-days)}T14:00:00.000Z`;
  await bowler.post(
    '/scorecards',
    finishedCard(club.id, {
      competitionName: null,
      format: 'pairs',
      sideA: 'Jack High & Ivy Ditch',
      sideB: 'Mat Green & Dot Bias',
      ends: endsOf(2, -3, 1, 1, -2, 4, -1, -1, 2, -3, 1, -2, 3, -1, -2, 1, 2, -2),
      playedAt: daysAgo(6),
    }),
  );
  await admin.post(
    '/scorecards',
    finishedCard(club.id, {
      competitionName: 'Presidents Cup',
      sideA: 'Ivy Ditch',
      sideB: 'Dot Bias',
      ends: endsOf(3, -1, 2, -2, -3, 1, 4, -2, 1, -1, -4, 2, 3, -2, 1, -3, 2, 2),
      playedAt: daysAgo(2),
      signatureA: squiggle(5),
      signatureB: squiggle(8),
    }),
  );
}
