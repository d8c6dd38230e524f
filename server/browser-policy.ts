import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Settings } from './settings';

/** "https://host" for a web page, "pipday:" for an app. */
function sourceOf(uri: string): string {
  const { origin, protocol } = new URL(uri);
  return origin === 'null' ? protocol : origin;
}

/** Only web pages that may sign in may call the API from a browser. */
export async function allowWebClients(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(cors, {
    origin: settings.redirectUris.map(sourceOf).filter((source) => source.startsWith('http')),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 3600,
  });
}

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers hold the redirect after a form to this list too.
        formAction: ["'self'", ...settings.redirectUris.map(sourceOf)],
      },
    },
    // An opener policy would cut the sign-in popup off from the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Under "no-referrer" our own forms would arrive with a blank Origin.
    referrerPolicy: { policy: 'same-origin' },
  });
}
