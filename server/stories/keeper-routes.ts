import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { storyInputSchema, storySchema } from '../../lib/stories/contract';
import { admitOnly, sessionOf } from '../accounts/guard';
import type { ServerContext } from '../context';
import { NO_CONTENT } from '../openapi';
import { countUse } from '../rate-limits';
import { reportStory } from './moderation';
import { ONE_STORY, params } from './route-parts';
import { deleteStory, writeStory } from './story-writes';

const WRITES = [
  { method: 'POST', summary: 'Post a story under an id of your choice; safe to repeat' },
  { method: 'PUT', summary: 'Edit your story' },
];

export const keeperRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  admitOnly('keepers', app, context.auth);

  for (const { method, summary } of WRITES) {
    const createIfMissing = method === 'POST';
    app.route({
      method,
      url: '/stories/:id',
      schema: {
        summary,
        params,
        body: storyInputSchema,
        response: { ...ONE_STORY, ...(createIfMissing && { 201: storySchema }) },
      },
      async handler(request, reply) {
        const { id } = request.params;
        const author = sessionOf(request).account;
        await countUse(context, 'changes', author.email);
        const result = await writeStory(context, {
          id,
          author,
          input: request.body,
          createIfMissing,
        });
        return reply.code(result === 'created' ? 201 : 200).send(await context.reader.story(id));
      },
    });
  }

  app.delete(
    '/stories/:id',
    { schema: { summary: 'Delete your story and its photos', params, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteStory(context.db, request.params.id, sessionOf(request).account);
      return reply.code(204).send();
    },
  );

  app.post(
    '/stories/:id/report',
    {
      schema: { summary: 'Report a story; each account counts once', params, response: NO_CONTENT },
    },
    async (request, reply) => {
      const { account } = sessionOf(request);
      await countUse(context, 'reports', account.email);
      await reportStory(context, request.params.id, account);
      return reply.code(204).send();
    },
  );
};
