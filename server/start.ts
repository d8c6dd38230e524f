import Fastify, { type FastifyError, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './accounts/account-routes';
import { createAuth } from './accounts/auth';
import { addSecurityHeaders, allowWebClients } from './browser-policy';
import type { ServerContext } from './context';
import { migrateDatabase, openDatabase } from './db/database';
import { describeError, explainFailure } from './errors';
import { clearLeftovers } from './housekeeping';
import type { Mailer } from './mailer';
import { describeRoutes } from './openapi';
import { photoRoutes } from './photos/photo-routes';
import { uploadRoutes } from './photos/upload-routes';
import { serviceRoutes } from './service-routes';
import type { Settings } from './settings';
import { assetRoutes } from './sign-in/asset-routes';
import { pageRoutes } from './sign-in/page-routes';
import { tokenRoutes } from './sign-in/token-routes';
import { keeperRoutes } from './stories/keeper-routes';
import { moderatorRoutes } from './stories/moderator-routes';
import { readerRoutes } from './stories/reader-routes';
import { createStoryReader } from './stories/story-reader';

const ROUTES = [
  serviceRoutes,
  assetRoutes,
  pageRoutes,
  tokenRoutes,
  accountRoutes,
  readerRoutes,
  keeperRoutes,
  moderatorRoutes,
  uploadRoutes,
  photoRoutes,
];

const HOUSEKEEPING_INTERVAL_MS = 60 * 60 * 1000;

function createFastify(settings: Settings): FastifyInstance {
  return Fastify({
    logger: { level: settings.logLevel, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: 64 * 1024,
    requestTimeout: 120_000,
  })
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler<FastifyError>((error, _request, reply) => ({
      message: explainFailure(error, reply),
    }))
    .setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not found.' }));
}

/** Migrates the database and listens. `close()` on the result finishes open requests first. */
export async function startServer(settings: Settings, mailer: Mailer): Promise<FastifyInstance> {
  await migrateDatabase(settings.databaseUrl);

  const app = createFastify(settings);
  const db = openDatabase(settings.databaseUrl, (err) =>
    app.log.warn({ err }, 'Lost a database connection'),
  );
  const context: ServerContext = {
    settings,
    db,
    mailer,
    auth: createAuth(db, settings),
    reader: createStoryReader(db, settings.publicUrl),
  };
  await addSecurityHeaders(app, settings);
  await allowWebClients(app, settings);
  await describeRoutes(app, settings.publicUrl);
  for (const routes of ROUTES) await app.register(routes, context);

  const tidy = (): Promise<void> =>
    clearLeftovers(db).catch((err: unknown) => app.log.warn({ err }, 'Housekeeping failed'));
  await tidy();
  const timer = setInterval(tidy, HOUSEKEEPING_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await db.$client.end();
  });

  await app.listen({ host: settings.host, port: settings.port });
  return app;
}
