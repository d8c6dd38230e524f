import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

/** Serves a web export on loopback. Port 0 takes any free one. */
export async function serveFolder(folder: string, port: number): Promise<Server> {
  const server = createServer(sirv(folder, { dev: true, single: true })).listen(port, 'localhost');
  await once(server, 'listening');
  return server;
}
