import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { thumbnailUrl } from '../../lib/stories/contract';
import { maySeeHidden } from '../accounts/guard';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { findPhoto } from './photo-store';
import { photoIdSchema } from './photo-urls';

const SIZES = [
  { size: 'full', url: '/media/:id', summary: 'Read a photo as JPEG' },
  { size: 'thumbnail', url: thumbnailUrl('/media/:id'), summary: 'Read its thumbnail as JPEG' },
] as const;

export const photoRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { auth, db }) => {
  const params = z.object({ id: photoIdSchema });

  for (const { size, url, summary } of SIZES) {
    app.get(url, { schema: { summary, params } }, async (request, reply) => {
      const photo = await findPhoto(db, request.params.id, size);
      if (!photo || !(photo.isPublic || (await maySeeHidden(request, auth, photo.ownerId)))) {
        throw new Refusal(404, 'This photo is no longer available.', {
          'cache-control': 'no-store',
        });
      }
      // "private" keeps a shared cache from serving the photo after its story is hidden.
      return reply
        .type('image/jpeg')
        .header('cache-control', photo.isPublic ? 'private, max-age=86400' : 'no-store')
        .send(photo.jpeg);
    });
  }
};
