import formbody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { tokenSchema } from '../../lib/stories/contract';
import type { ServerContext } from '../context';
import { exchangeSchema, redeemGrant } from './grants';

export const tokenRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  await app.register(formbody);

  app.post(
    '/auth/token',
    {
      // OAuth clients expect its own error shape here.
      attachValidation: true,
      schema: {
        summary: 'Exchange an authorization code for a bearer token',
        consumes: ['application/x-www-form-urlencoded'],
        body: exchangeSchema,
        response: {
          200: tokenSchema,
          400: z.object({ error: z.enum(['invalid_request', 'invalid_grant']) }),
        },
      },
    },
    async (request, reply) => {
      reply.header('cache-control', 'no-store');
      if (request.validationError) return reply.code(400).send({ error: 'invalid_request' });
      const token = await redeemGrant(context, request.body);
      if (!token) return reply.code(400).send({ error: 'invalid_grant' });
      return reply.send({ access_token: token, token_type: 'Bearer' });
    },
  );
};
