import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

export function registerWebApp(app: FastifyInstance, webAppDirectory: string): void {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.register(
    async (scope) => {
      await scope.register(compress, { globalDecompression: false });
      await scope.register(fastifyStatic, { root: webAppDirectory, cacheControl: false });
      scope.addHook('onSend', async (request, reply) => {
        const isImmutable = reply.statusCode === 200 && CONTENT_HASH_PATTERN.test(request.url);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
        // Home is at /app, which a worker's default scope of /app/ would not cover.
        reply.header('service-worker-allowed', '/app');
      });
      // A page address is a deep link that the app resolves; a missing asset stays a 404.
      scope.setNotFoundHandler((request, reply) =>
        request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.status(404).send(),
      );
    },
    { prefix: '/app' },
  );
}
