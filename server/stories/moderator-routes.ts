import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { queueQuerySchema } from '../../lib/stories/contract';
import { admitOnly } from '../accounts/guard';
import type { ServerContext } from '../context';
import { decideOnStory } from './moderation';
import { ONE_PAGE, ONE_STORY, params, sendPage } from './route-parts';

const DECISIONS = [
  { decision: 'hide', summary: 'Hide a story' },
  { decision: 'restore', summary: 'Show a story again and clear its report count' },
] as const;

export const moderatorRoutes: FastifyPluginAsyncZod<ServerContext> = async (
  app,
  { auth, db, reader },
) => {
  admitOnly('moderators', app, auth);

  app.get(
    '/moderation/stories',
    {
      schema: {
        summary: "Read the moderators' queue",
        querystring: queueQuerySchema,
        response: ONE_PAGE,
      },
    },
    async (request, reply) => sendPage(reply, await reader.queuePage(request.query)),
  );

  for (const { decision, summary } of DECISIONS) {
    app.post(
      `/stories/:id/${decision}`,
      { schema: { summary, params, response: ONE_STORY } },
      async (request) => {
        await decideOnStory(db, request.params.id, decision);
        return reader.story(request.params.id);
      },
    );
  }
};
