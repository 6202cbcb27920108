import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** Where a request came from, for limits. One IPv6 household has a whole range of addresses to itself. */
export const networkOf = (request: FastifyRequest) => normalizeIP(request.ip);
