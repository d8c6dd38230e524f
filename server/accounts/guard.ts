import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../errors';
import type { Auth, Session } from './auth';

/** Closes a group of routes to everyone else, before any body is read. */
export function admitOnly(who: 'keepers' | 'moderators', app: FastifyInstance, auth: Auth): void {
  app.decorateRequest('session', null);
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const session = await auth.findSession(request.headers.authorization);
    if (!session) throw new Refusal(401, 'Sign in to continue.', { 'www-authenticate': 'Bearer' });
    if (who === 'moderators' && !session.account.moderator) {
      throw new Refusal(403, 'Only a moderator can do that.');
    }
    request.setDecorator('session', session);
  });
}

/** The caller of a route behind `admitOnly`. */
export function sessionOf(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}

/** What is hidden from the public stays open to its owner and to moderators. */
export async function maySeeHidden(
  request: FastifyRequest,
  auth: Auth,
  ownerId: string,
): Promise<boolean> {
  const session = await auth.findSession(request.headers.authorization);
  return session !== null && (session.account.moderator || session.account.id === ownerId);
}
