import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Context, ServerDependencies } from './context';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrate';
import { NotFoundError } from './errors';
import { startJobRunner } from './jobs/runner';
import { getLoggerOptions } from './logging';
import { handleError } from './middlewares/errorHandler';
import { createRateLimiters } from './middlewares/rateLimits';
import { mountSocket } from './realtime/socket';
import { mountEndpoints } from './routes/mountEndpoints';
import { mountOpenApi } from './routes/mountOpenApi';
import { mountWebApp } from './routes/mountWebApp';
import { loadStarterCatalogue } from './services/catalogue/starterCatalogue';
import { TaskTracker } from './taskTracker';

// Long enough to receive a 100 MB score at 0.5 Mbit/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Starts the job runner and listens. Resolves to the server's URL. */
  start(): Promise<string>;
}

/** Migrates the database and assembles the server. Production, dev and tests all call this. */
export async function buildServer(dependencies: ServerDependencies): Promise<Server> {
  const { settings, clock } = dependencies;
  const app = Fastify({
    logger: getLoggerOptions(settings.logLevel),
    frameworkErrors: handleError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  });
  const pool = createPool(settings.databaseUrl, app.log);
  const tasks = new TaskTracker();
  // `onClose` hooks run in reverse order, so this one is the last.
  app.addHook('onClose', async () => {
    await tasks.waitForTasks();
    await pool.end();
  });
  await migrateDatabase(pool, app.log);
  const context: Context = { ...dependencies, db: createDatabase(pool), log: app.log };
  await loadStarterCatalogue(context);

  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(new NotFoundError('address'), request, reply),
  );
  app.addHook('onSend', (_request, reply, _payload, done) => {
    // Devices correct their edit times by this header.
    reply.header('x-server-time', clock.now().getTime());
    // Shutdown would otherwise wait for this connection's keep-alive timeout.
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
  // Any origin is safe, because credentials are bearer tokens and never cookies.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await app.register(multipart);
  // A mail client's one-click unsubscribe posts a form whose content is irrelevant.
  app.addContentTypeParser('application/x-www-form-urlencoded', (_request, _payload, done) =>
    done(null),
  );
  await mountOpenApi(app);
  await mountSocket(app, context, tasks);
  if (settings.webDirectory) await mountWebApp(app, context, tasks, settings.webDirectory);
  mountEndpoints(app, context, tasks, await createRateLimiters(app, settings));
  app.get('/health', { schema: { hide: true } }, async () => {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' };
  });

  async function start(): Promise<string> {
    const jobRunner = await startJobRunner(context, pool);
    // Fastify abandons a `preClose` hook after ten seconds, and a job can take longer.
    app.addHook('onClose', () => jobRunner.stop());
    return app.listen({ host: settings.host, port: settings.port });
  }

  return { app, context, start };
}
