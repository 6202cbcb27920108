import { type ImportPreview, type League, isStillToPlay, meetingKey, sayPairing } from '@bowls/domain/league';
import { listed } from './fixtureRows';

type Line = ImportPreview['fixtures'][number];

/** Lines that can be read, but may not do what their typist expects. */
export function cautions(lines: Line[], { scoring, fixtures }: Pick<League, 'scoring' | 'fixtures'>) {
  const inFile = new Set(lines.map(meetingKey));
  const awaited = new Set(
    fixtures.filter((fixture) => isStillToPlay(fixture) && !inFile.has(meetingKey(fixture))).map(sayPairing),
  );
  const caution = (applies: (line: Line) => boolean, words: string) => {
    const found = lines.filter((line) => line.effect !== 'same' && applies(line)).map(({ line }) => line);
    return found.length > 0 ? [`${found.length > 1 ? 'Lines' : 'Line'} ${listed(found)}: ${words}`] : [];
  };
  return [
    ...caution(
      (line) => line.effect === 'new' && awaited.has(sayPairing(line)),
      'these teams have an unplayed fixture on another date. If the game has moved, change that fixture first, or it will be there twice.',
    ),
    ...caution(
      ({ status, homeShots, awayShots }) => status === 'played' && homeShots === 0 && awayShots === 0,
      '0–0 counts as a draw. Leave the score blank if the game has not been played.',
    ),
    ...caution(
      ({ homePoints }) => scoring === 'shots' && homePoints !== null,
      'the points will not count, since this league gives points from the shots. Edit league can change that.',
    ),
  ];
}
