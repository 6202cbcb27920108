import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

// Expo puts a hash of the contents in these files' names.
const NEVER_CHANGES = /[-.][0-9a-f]{32}\./;

/** Serves the built app, and its page for every path that is not a file, so that any screen can be reloaded. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) =>
    ['GET', 'HEAD'].includes(request.method) && !/^\/(_expo|assets)\//.test(request.url)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not_found', message: 'There is nothing at that address.' }),
  );
}
