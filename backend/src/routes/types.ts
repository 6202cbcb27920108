import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Caller, Context } from '../context';

/** A group of routes under /api. Each needs a signed-in caller unless its config says `public`. */
export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}
