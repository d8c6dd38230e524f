import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerContext } from '../context';
import { explainFailure, Refusal } from '../errors';
import { browserMemory } from './browser-memory';
import { attemptSchema, issueGrant } from './grants';
import { problemPage } from './pages';
import { currentPage, formSchema, pageAfterFailure, takeStep, type Visit } from './steps';

const PATH = '/auth/authorize';

function show(reply: FastifyReply, page: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(page);
}

/** Every step lives at one address, and its form posts back there. */
export const pageRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const { authSecret, publicUrl, redirectUris } = context.settings;
  await app.register(cookie, { secret: `cookies:${authSecret}` });
  await app.register(formbody);

  function visitOf(reply: FastifyReply): Visit {
    return { context, request: reply.request, memory: browserMemory(reply, publicUrl) };
  }

  app.setErrorHandler<FastifyError>((error, _request, reply) =>
    show(reply, problemPage(explainFailure(error, reply))),
  );

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const attempt = attemptSchema.safeParse(request.query).data;
    if (!attempt || !redirectUris.includes(attempt.redirect_uri)) {
      throw new Refusal(400, 'This sign-in link is not one that we recognise.');
    }
    // Another site must not be able to send these forms in a visitor's name.
    if (request.method === 'POST' && request.headers.origin !== publicUrl) {
      throw new Refusal(403, 'That form did not come from our sign-in page.');
    }
  });

  app.get(
    PATH,
    { schema: { summary: 'Open the sign-in pages in a browser', querystring: attemptSchema } },
    async (_request, reply) => show(reply, await currentPage(visitOf(reply))),
  );

  app.post(
    PATH,
    { schema: { hide: true, querystring: attemptSchema, body: formSchema } },
    async ({ query: attempt, body: form }, reply) => {
      try {
        const { session, page } = await takeStep(visitOf(reply), form);
        if (page) return show(reply, page);
        const next = session
          ? await issueGrant(context, attempt, session)
          : `${PATH}?${new URLSearchParams(attempt)}`;
        return reply.redirect(next, 303);
      } catch (error) {
        return show(reply, pageAfterFailure(form, explainFailure(error as FastifyError, reply)));
      }
    },
  );
};
