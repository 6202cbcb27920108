import { create } from 'content-disposition';
import type { FastifyReply } from 'fastify';

const TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' };

/** `name` may be a member's own text. */
export const sendDownload = (
  reply: FastifyReply,
  name: string,
  type: keyof typeof TYPES,
  body: Buffer | string,
) =>
  reply
    .type(TYPES[type])
    .header('content-disposition', create(`${name.replace(/[\\/]/g, '-')}.${type}`))
    .send(body);
