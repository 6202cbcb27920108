import { MOST_COUNTED, type Notice } from './schemas';

/** More than this at once are told as one summary. */
export const MOST_TOLD_SINGLY = 3;

const SUMMARY_ID = 'summary';

export type Alert = Pick<Notice, 'id' | 'title' | 'body' | 'link'>;

export const sayCount = (count: number) => (count < MOST_COUNTED ? String(count) : `${MOST_COUNTED - 1}+`);

/** What to show, oldest first, for `count` new notices of which these are the newest. */
export function alertsFor(newestFirst: Notice[], count = newestFirst.length): Alert[] {
  const [latest] = newestFirst;
  if (!latest || count <= MOST_TOLD_SINGLY) return [...newestFirst].reverse();
  return [
    {
      id: SUMMARY_ID,
      title: `${sayCount(count)} new notices`,
      body: `Latest: ${sayNotice(latest)}`,
      link: '/notices',
    },
  ];
}

/** A notice as one line, naming its item once. */
export const sayNotice = ({ title, body }: Pick<Notice, 'title' | 'body'>) =>
  body.includes(title) ? body : `${title}: ${body}`;
