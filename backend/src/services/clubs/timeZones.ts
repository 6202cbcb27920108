import type { TimeZoneChoice } from '@bowls/domain/clubs';

let choices: TimeZoneChoice[] | undefined;

function clockOf(timeZone: string) {
  const parts = new Intl.DateTimeFormat('en-GB', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? '';
}

/** The server lists them because a phone's JavaScript engine cannot. */
export function listTimeZones() {
  choices ??= Intl.supportedValuesOf('timeZone').map((id) => ({ id, clock: clockOf(id) }));
  return { items: choices };
}
