import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scoreOf, withEnd, withoutEnd } from '../src/live';

const end = (endNo, shotsA = 1, shotsB = 0) => ({ endNo, shotsA, shotsB, at: '2027-05-08T14:00:00.000Z' });
const played = (shots) =>
  shots.reduce((game, [a, b], index) => withEnd(game, end(index + 1, a, b)), {
    id: 'game',
    sideA: 'Ann',
    sideB: 'Bob',
    ends: [],
  });

test('totals are the sums of the ends, a repeat changes nothing, and undo gives back the game before', () => {
  const shots = fc.tuple(fc.nat(8), fc.nat(8)).filter(([a, b]) => a + b > 0);
  fc.assert(
    fc.property(fc.array(shots, { minLength: 1, maxLength: 30 }), (ends) => {
      const game = played(ends);
      const sum = (side) => ends.reduce((total, pair) => total + pair[side], 0);
      expect(scoreOf(game)).toMatchObject({ totalA: sum(0), totalB: sum(1) });
      expect(withEnd(game, end(ends.length, ...ends.at(-1)))).toBe(game);
      const undone = withoutEnd(game, ends.length);
      expect(undone).toEqual(played(ends.slice(0, -1)));
      expect(withoutEnd(undone, ends.length)).toBe(undone);
    }),
  );
});

test('an end out of turn is refused, naming the next', () => {
  const game = played([
    [2, 0],
    [0, 1],
  ]);
  expect(() => withEnd(game, end(2, 3))).toThrow('End 2 has already been entered. The next is end 3.');
  expect(() => withEnd(game, end(1, 2))).toThrow('End 1 has already been entered');
  expect(() => withEnd(game, end(4))).toThrow('End 4 is out of turn');
  expect(() => withoutEnd(game, 1)).toThrow('Only the last end can be undone');
});

test('an end with no shots is refused', () => {
  expect(() => played([[0, 0]])).toThrow('Choose the shots');
});

test('a game holds 100 ends and no more', () => {
  const game = played(Array(100).fill([1, 0]));
  expect(() => withEnd(game, end(101))).toThrow('at most 100 ends');
});
