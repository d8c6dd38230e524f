import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { STORY_LIMITS, uploadedPhotosSchema } from '../../lib/stories/contract';
import { admitOnly, sessionOf } from '../accounts/guard';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { answers } from '../openapi';
import { countUse } from '../rate-limits';
import { storePhotos } from './photo-store';
import { photoUrl } from './photo-urls';
import { decodeOnlyPhotos, resizePhoto } from './resize';

const MAX_MEGABYTES = 15;
const RULE = `Send 1 to ${STORY_LIMITS.photos} photos of at most ${MAX_MEGABYTES} MB each.`;

async function readUploads(request: FastifyRequest): Promise<Buffer[]> {
  const uploads: Buffer[] = [];
  try {
    for await (const file of request.files()) uploads.push(await file.toBuffer());
  } catch {
    throw new Refusal(422, RULE);
  }
  if (uploads.length === 0) throw new Refusal(422, RULE);
  return uploads;
}

export const uploadRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  decodeOnlyPhotos();
  admitOnly('keepers', app, context.auth);
  await app.register(multipart, {
    limits: { files: STORY_LIMITS.photos, fileSize: MAX_MEGABYTES * 1024 * 1024, fields: 0 },
  });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload photos for a story',
        description: `${RULE} They go as the files of a multipart/form-data body, under any field name.`,
        response: answers({ 201: uploadedPhotosSchema }),
      },
    },
    async (request, reply) => {
      const { account } = sessionOf(request);
      await countUse(context, 'uploads', account.email);
      const resized = await Promise.all((await readUploads(request)).map(resizePhoto));
      const ids = await storePhotos(context.db, account.id, resized);
      return reply
        .code(201)
        .send({ urls: ids.map((id) => photoUrl(context.settings.publicUrl, id)) });
    },
  );
};
