import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** For secrets too random to be guessed, a quick hash is enough to make a stolen table useless. */
export const hashOf = (secret: string) => hash('sha256', secret, 'base64url');
