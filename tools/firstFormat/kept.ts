import { fileURLToPath } from 'node:url';

/** What the first release stored. Every later release must open it whole, so it is never made again. */
export const keptFile = (name: 'site.sqlite' | 'site.json' | 'browser.json' | 'phone.json') =>
  fileURLToPath(new URL(`kept/${name}`, import.meta.url));
