import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { SIGN_IN_CLIENT } from '../../lib/stories/contract';
import type { PreviewAddress, RunningCompanion } from '../scripts/companions';

/** The app is told the address even when the server cannot start, and then shows Stories as offline. */
export async function startStoriesCompanion(preview: PreviewAddress): Promise<RunningCompanion> {
  const port = process.env.STORIES_PORT ?? String(preview.port + 1000);
  const url = `http://${preview.host}:${port}`;
  const expoGo = `exp://${preview.host}:${preview.port}/--/sign-in`;

  const server = fork(join(__dirname, '../server/main.ts'), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      HOST: preview.host,
      PORT: port,
      PUBLIC_URL: url,
      REDIRECT_URIS: [SIGN_IN_CLIENT.redirectUri, `${preview.origin}/sign-in`, expoGo].join(),
    },
  });
  const ended = once(server, 'exit');
  const summary = await Promise.race([
    once(server, 'message').then(([message]) => String(message)),
    ended.then(() => 'offline, because its server stopped.'),
  ]);

  return {
    settings: { EXPO_PUBLIC_STORIES_URL: url },
    summary,
    async stop() {
      server.kill();
      await ended;
    },
  };
}
