import { SERVER_TIME_HEADER } from '@childcare/core/api/route.ts';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Dependencies } from './context.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { handlers } from './features/handlers.ts';
import { jobs } from './features/jobs.ts';
import { createOpenApiDocument } from './http/createOpenApiDocument.ts';
import { handleError } from './http/handleError.ts';
import { registerRoutes } from './http/registerRoutes.ts';
import { registerWebApp } from './http/registerWebApp.ts';
import { createJobQueue } from './jobs/jobQueue.ts';
import { registerSocket } from './realtime/registerSocket.ts';

export interface ServerOptions extends Omit<Dependencies, 'jobQueue'> {
  /** The address of `database`, for the connections that LISTEN. */
  databaseUrl: string;
  /** The web build, served under /app. */
  webAppDirectory?: string;
}

export interface Server {
  app: FastifyInstance;
  dependencies: Dependencies;
}

const MAX_JSON_BYTES = 1024 * 1024;

/** Migrates the database and starts the job workers. The caller listens on `app` and closes it. */
export async function createServer({ databaseUrl, webAppDirectory, ...providers }: ServerOptions): Promise<Server> {
  // Requests are not logged, because their URLs hold signed links and search words.
  const app = Fastify({ logger: { level: 'warn' }, bodyLimit: MAX_JSON_BYTES });
  const jobQueue = createJobQueue(databaseUrl, providers.clock, app.log);
  const dependencies: Dependencies = { ...providers, jobQueue };

  await migrateDatabase(dependencies.database);
  await jobQueue.start(jobs, dependencies);
  app.addHook('onClose', () => jobQueue.stop());

  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: 'same-site' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        // The page loads only same-origin URLs, and the upgrade would break a server on plain HTTP behind no proxy.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(cors, {
    origin: dependencies.settings.allowedOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'content-disposition'],
    maxAge: 600,
  });
  await app.register(cookie);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header(SERVER_TIME_HEADER, dependencies.clock.now()).header('cache-control', 'no-store');
  });
  app.setErrorHandler(handleError);

  const openApiDocument = createOpenApiDocument();
  app.get('/openapi.json', async () => openApiDocument);
  app.get('/health', async () => {
    await dependencies.database.selectNoFrom((eb) => eb.lit(1).as('value')).execute();
    return { status: 'ok' };
  });
  await registerSocket(app, dependencies, databaseUrl);
  registerRoutes(app, dependencies, handlers);
  if (webAppDirectory !== undefined) {
    registerWebApp(app, webAppDirectory);
  }
  return { app, dependencies };
}
