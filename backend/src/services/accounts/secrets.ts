import { hash, randomBytes, randomInt } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** For secrets too random to be guessed, a quick hash is enough to make a stolen table useless. */
export const hashOf = (secret: string) => hash('sha256', secret, 'base64url');

/** Twelve characters, and the same in groups of four for reading out. */
export function newCode(alphabet: string) {
  const group = () => Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');
  const groups = [group(), group(), group()];
  return { code: groups.join(''), readable: groups.join('-') };
}
