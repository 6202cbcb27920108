import type { Setting } from '../tools/client';
import { publishedFixtures } from '../tools/fixtureLists';
import { daysFromToday } from './days';

const SEASON = [
  [-21, null, 'Opening of the green', 'home', null],
  [-14, '14:00', 'Sampleton Park', 'away', 'Sampleton Park Green'],
  [-7, '14:30', 'Mockbury Victoria', 'home', null],
  [2, '14:00', 'Fablewick', 'away', 'Fablewick Recreation Ground'],
  [5, '18:15', 'Pretend Valley Ladies', 'home', 'Rinks 1 to 4'],
  [9, null, "President's Day", 'home', null],
  [16, '14:00', 'Little Madeup', 'away', 'The Old Orchard'],
  [30, '10:30', 'Sampleton Park', 'home', null],
  [44, '14:30', 'Mockbury Victoria', 'away', 'Victoria Gardens'],
  [58, null, 'Closing of the green', 'home', null],
] as const;

export const enterFixtures = (setting: Setting) =>
  publishedFixtures(
    setting,
    SEASON.map(([days, time, opponent, homeAway, venue]) => ({
      date: daysFromToday(days),
      time,
      opponent,
      homeAway,
      venue,
    })),
  );
