import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from './context';
import { Refusal } from './errors';
import { answers } from './openapi';

export const serviceRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { db }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server can reach its database',
        response: answers({ 200: z.object({ status: z.literal('ok') }) }),
      },
    },
    async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw new Refusal(503, 'The database cannot be reached.');
      });
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
};
