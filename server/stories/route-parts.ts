import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { storyIdSchema, storyPageSchema, storySchema } from '../../lib/stories/contract';
import { answers } from '../openapi';

export const params = z.object({ id: storyIdSchema });
export const ONE_STORY = answers({ 200: storySchema });
export const ONE_PAGE = answers({ 200: storyPageSchema });

export function sendPage(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply
    .type('application/json; charset=utf-8')
    .headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' })
    .send(json);
}
