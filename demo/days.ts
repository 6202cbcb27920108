import { addDays, format } from 'date-fns';

/** The demo's dates move with the calendar, so that its season is always under way. */
export const daysFromToday = (days: number) => format(addDays(new Date(), days), 'yyyy-MM-dd');
