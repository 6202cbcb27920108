import { counted, sayInstant } from '@bowls/domain/common';
import { type Notice, sayCount, sayNotice } from '@bowls/domain/notices';
import type { Mail } from './sendMail';

const MOST_LISTED = 50;

interface Digest {
  to: string;
  club: { name: string; timeZone: string };
  newestFirst: Notice[];
  /** The web app's address. */
  site: string;
  unsubscribeToken: string;
}

export function digestMail({ to, club, newestFirst, site, unsubscribeToken }: Digest): Mail {
  const { length } = newestFirst;
  const changes = length > MOST_LISTED ? `${sayCount(length)} changes` : counted(length, 'change');
  const unsubscribe = `${site}/api/unsubscribe/${unsubscribeToken}`;
  const entries = newestFirst
    .slice(0, MOST_LISTED)
    .toReversed()
    .map(
      (notice) =>
        `${sayNotice(notice)}\n${sayInstant(notice.createdAt, club.timeZone)}\n${site}${notice.link}`,
    );
  const paragraphs = [
    `News from ${club.name}`,
    ...entries,
    ...(length > MOST_LISTED ? [`These are the latest ${MOST_LISTED}. The rest are at ${site}/notices`] : []),
    `You asked for these emails in the Bowls Club app. To stop them:\n${unsubscribe}`,
  ];
  return {
    to,
    subject: `${club.name}: ${changes}`,
    text: paragraphs.join('\n\n'),
    // RFC 8058, for the mail program's own Unsubscribe button. Some do not read the address if it is folded.
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribe}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
