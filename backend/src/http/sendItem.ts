import type { FastifyReply } from 'fastify';
import type { ItemHead } from '@bowls/domain/items';
import type { Context } from '../context';
import { type ItemView, itemReader } from '../services/items/readItem';

declare module 'fastify' {
  interface FastifyReply {
    /** Answers with the whole item as it now stands, or with 304 if the caller has it already. */
    sendItem(view: ItemView<ItemHead>, id: string): Promise<never>;
  }
}

export function itemSender(context: Context) {
  const read = itemReader(context);
  return async function sendItem(this: FastifyReply, view: ItemView<ItemHead>, id: string) {
    const { caller, headers, method } = this.request;
    const { etag, json, gzipped } = await read(caller, view, id);
    this.header('etag', etag).header('vary', 'accept-encoding').header('cache-control', 'private, no-cache');
    if (method === 'GET' && headers['if-none-match'] === etag) return this.code(304).send() as never;
    this.type('application/json; charset=utf-8');
    const takesGzip = headers['accept-encoding']?.includes('gzip');
    return (takesGzip ? this.header('content-encoding', 'gzip').send(gzipped) : this.send(json)) as never;
  };
}
