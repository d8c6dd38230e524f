import { after, before } from 'node:test';

import sharp from 'sharp';

import { startTestServer, type TestServer } from '../support/stories/test-server';
import { callerAt } from '../support/stories/visitors';

/** One server for the enclosing `describe`, and a caller with no token. */
export function serve(...options: Parameters<typeof startTestServer>) {
  const server = {} as TestServer;
  before(async () => void Object.setPrototypeOf(server, await startTestServer(...options)));
  after(() => server.stop());
  const stranger: ReturnType<typeof callerAt> = (...request) => callerAt(server.url)(...request);
  return { server, stranger };
}

export function plainImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } }).jpeg();
}
