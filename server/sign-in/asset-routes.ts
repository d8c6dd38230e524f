import { readFile } from 'node:fs/promises';

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerContext } from '../context';

const ASSETS = {
  'page.css': 'text/css; charset=utf-8',
  'page.js': 'text/javascript; charset=utf-8',
  'mark.svg': 'image/svg+xml',
};

export const assetRoutes: FastifyPluginAsyncZod<ServerContext> = async (app) => {
  for (const [name, type] of Object.entries(ASSETS)) {
    const content = await readFile(new URL(`assets/${name}`, import.meta.url));
    app.get(`/auth/${name}`, { schema: { hide: true } }, (_request, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=600').send(content),
    );
  }
};
