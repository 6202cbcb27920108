import type { FastifyError, FastifyRequest } from 'fastify';
import type { Config } from '../config';

export interface LogStream {
  write(line: string): unknown;
}

// Mail servers and databases quote addresses in their errors.
// The match never starts inside an escape such as \n, which would break the line's JSON.
const EMAIL_ADDRESS = /(?<!\\|\\u[\da-f]{0,3})[\w.+'-]{1,64}@[\w.-]{1,255}\.[a-z]{2,}/gi;

/** A log holds routes and not URLs, which may carry a key or a token, and errors without their attached data. */
export const loggerOptions = ({ LOG_LEVEL }: Config, stream: LogStream = process.stdout) => ({
  level: LOG_LEVEL,
  serializers: {
    req: ({ method, routeOptions, ip }: FastifyRequest) => ({ method, route: routeOptions.url, ip }),
    err: ({ name, code, message, stack = '' }: FastifyError) => ({ type: name, code, message, stack }),
  },
  stream: { write: (line: string) => void stream.write(line.replace(EMAIL_ADDRESS, '[address]')) },
});
