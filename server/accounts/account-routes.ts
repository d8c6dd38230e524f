import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { accountSchema, profileSchema } from '../../lib/stories/contract';
import type { ServerContext } from '../context';
import { users } from '../db/account-tables';
import { answers, NO_CONTENT } from '../openapi';
import { admitOnly, sessionOf } from './guard';
import { renameAccount } from './rename';

export const accountRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  admitOnly('keepers', app, context.auth);
  const response = answers({ 200: accountSchema });

  app.get(
    '/account',
    { schema: { summary: 'Read your own account', response } },
    (request) => sessionOf(request).account,
  );

  app.put(
    '/account',
    { schema: { summary: 'Change your display name', body: profileSchema, response } },
    (request) => renameAccount(context, sessionOf(request).account, request.body.displayName),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete your account, stories and photos', response: NO_CONTENT } },
    async (request, reply) => {
      await context.db.delete(users).where(eq(users.id, sessionOf(request).account.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Sign the app and its browser out', response: NO_CONTENT } },
    async (request, reply) => {
      await context.auth.endSession(sessionOf(request));
      return reply.code(204).send();
    },
  );
};
