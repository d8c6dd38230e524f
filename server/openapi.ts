import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { refusalSchema } from '../lib/stories/contract';

/** A route's answers on success, plus the refusal that any route can give. */
export function answers<T extends object>(successes: T): T & { '4xx': typeof refusalSchema } {
  return { ...successes, '4xx': refusalSchema };
}

export const NO_CONTENT = answers({ 204: z.undefined().describe('Done') });

export async function describeRoutes(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pipday Stories', version: '1.0.0' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}
