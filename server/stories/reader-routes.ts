import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { feedQuerySchema } from '../../lib/stories/contract';
import { maySeeHidden } from '../accounts/guard';
import type { ServerContext } from '../context';
import { ONE_PAGE, ONE_STORY, params, sendPage } from './route-parts';
import { storyGone } from './story-reader';

export const readerRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { auth, reader }) => {
  // The feed is the same for everyone, so it looks up no token.
  app.get(
    '/stories',
    {
      // helmet rebuilds its policy for pages at every request, and JSON needs none of it.
      helmet: false,
      schema: {
        summary: 'Read the feed, newest first',
        querystring: feedQuerySchema,
        response: ONE_PAGE,
      },
    },
    async (request, reply) => sendPage(reply, await reader.feedPage(request.query)),
  );

  app.get(
    '/stories/:id',
    { schema: { summary: 'Read one story', params, response: ONE_STORY } },
    async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const story = await reader.story(request.params.id);
      if (story.hidden && !(await maySeeHidden(request, auth, story.authorId))) throw storyGone();
      return story;
    },
  );
};
