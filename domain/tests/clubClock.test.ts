import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clubClock, clubInstant } from '@bowls/domain/common';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc
  .integer({ min: Date.UTC(2000, 0) / 60_000, max: Date.UTC(2040, 0) / 60_000 })
  .map((minutes) => minutes * 60_000);

test("a club's clock agrees with @date-fns/tz in every zone, and reads back to the same time", () => {
  fc.assert(
    fc.property(zones, instants, (zone, at) => {
      const { date, time } = clubClock(at, zone);
      expect(`${date} ${time}`).toBe(format(new TZDate(at, zone), 'yyyy-MM-dd HH:mm'));
      expect(clubClock(clubInstant(date, time, zone), zone)).toEqual({ date, time });
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['Europe/London', '2027-03-28', '00:00', '2027-03-28T00:00'],
  ['Europe/London', '2027-03-28', '01:30', '2027-03-28T01:30'],
  ['Europe/London', '2027-03-28', '08:00', '2027-03-28T07:00'],
  ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30'],
  ['Europe/London', '2027-10-31', '02:00', '2027-10-31T02:00'],
  ['Pacific/Auckland', '2027-09-26', '08:00', '2027-09-25T19:00'],
  ['America/Toronto', '2027-11-07', '08:00', '2027-11-07T13:00'],
])('as the clocks change in %s, %s at %s is %s UTC', (zone, date, time, utc) => {
  expect(clubInstant(date, time, zone).toISOString()).toBe(`${utc}:00.000Z`);
});
