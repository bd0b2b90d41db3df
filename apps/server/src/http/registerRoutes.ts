import { ApiError } from '@childcare/core/api/errors.ts';
import { MUTATION_ID_HEADER, type Route } from '@childcare/core/api/route.ts';
import { routeNames, routes, type Routes } from '@childcare/core/api/routes.ts';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../access/actor.ts';
import { requireRoutePolicy } from '../access/routePolicy.ts';
import { createContext, type Context, type Dependencies } from '../context.ts';
import type { Handlers, HttpExchange } from './handler.ts';
import { parseInput } from './parseInput.ts';
import { runWrite } from './runWrite.ts';

const JSON_TIMEOUT_MS = 10_000;

type UntypedHandler = (context: Context, input: unknown, exchange: HttpExchange) => Promise<unknown>;

/**
 * Fastify's handlerTimeout stops counting once a request body has been read, so it misses slow writes.
 * The write may still commit; the client's retry carries the same mutationId.
 */
function limitDuration(response: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError(503, { code: 'timeout', message: `the request exceeded ${JSON_TIMEOUT_MS} ms` })),
      JSON_TIMEOUT_MS,
    );
    response.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function handleRequest(
  route: Route,
  handler: UntypedHandler,
  context: Context,
  exchange: HttpExchange,
): Promise<unknown> {
  const { request } = exchange;
  if (route.roles === 'public') {
    return handler(context, parseInput(route, request), exchange);
  }

  const actor = await authenticate(context, request.headers.authorization?.replace(/^Bearer /, ''));
  requireRoutePolicy(route, actor);
  const input = parseInput(route, request);
  const actorContext = { ...context, actor };
  // An upload opens its own transaction once the bytes have arrived, so a slow client holds no connection.
  if (route.method === 'GET' || route.isUpload || route.ownsTransaction) {
    return handler(actorContext, input, exchange);
  }
  return runWrite(actorContext, request.headers[MUTATION_ID_HEADER], (writeContext) =>
    handler(writeContext, input, exchange),
  );
}

export function registerRoutes(app: FastifyInstance, dependencies: Dependencies, handlers: Handlers<Routes>): void {
  for (const routeName of routeNames) {
    const route: Route = routes[routeName];
    if (!route.roles?.length) {
      throw new Error(`route ${routeName} has no roles policy`);
    }
    app.register(async (scope) => {
      if (route.isUpload) {
        // The handler reads request.raw as a stream, whatever the content type.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
      }
      scope.route({
        method: route.method,
        url: route.path,
        handler(request, reply) {
          const handler = handlers[routeName] as UntypedHandler;
          const response = handleRequest(route, handler, createContext(dependencies), { request, reply });
          return route.isUpload || route.output === 'file' ? response : limitDuration(response);
        },
      });
    });
  }
}
