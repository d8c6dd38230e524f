import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { siblingDatabaseUrl } from '../../dev/stories/local-postgres';
import { MODERATOR, SAMPLE_STORIES } from '../../dev/stories/sample-stories';
import { adminSql, freePort } from '../support/stories/test-server';
import { browserAt, callerAt } from '../support/stories/visitors';

async function startDevEntry(test, DATABASE_URL: string) {
  const PORT = String(await freePort());
  const url = `http://localhost:${PORT}`;
  const child = fork(join(__dirname, '../../dev/server/main.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { DATABASE_URL, PORT, PUBLIC_URL: url, HOST: '127.0.0.1' },
    silent: true,
  });
  test.after(() => child.kill());
  const [summary] = await once(child, 'message');
  return { child, summary, url, publicUrl: url };
}

describe('the dev entry', () => {
  it('creates its database, seeds it and prints each sign-in code', async (test) => {
    const database = `pipday_test_${randomBytes(6).toString('hex')}`;
    const server = await startDevEntry(test, siblingDatabaseUrl(database));
    test.after(() => adminSql(`drop database ${database} with (force)`));

    const { stories } = (await callerAt(server.url)('GET', '/stories')).body;
    assert.equal(stories.length, SAMPLE_STORIES.length);
    assert.equal((await callerAt(server.url)('GET', stories[0].photoUrls[0])).status, 200);

    const { email } = MODERATOR;
    const browser = browserAt(server);
    const [[printed]] = await Promise.all([
      once(server.child.stdout, 'data'),
      browser.send({ step: 'email', email }),
    ]);
    const { location } = await browser.send({
      step: 'code',
      email,
      code: /\d{6}/.exec(printed)[0],
    });
    const call = callerAt(server.url, (await browser.exchange(location)).body.access_token);
    assert.equal((await call('GET', '/moderation/stories')).body.stories.length, 1);
  });

  it('says what to do when PostgreSQL cannot be reached', async (test) => {
    const deadEnd = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(deadEnd, 'listening');
    test.after(() => deadEnd.close());
    const { summary } = await startDevEntry(
      test,
      `postgres://127.0.0.1:${deadEnd.address().port}/pipday`,
    );
    assert.match(summary, /^offline, because PostgreSQL[^]*Start PostgreSQL, or set DATABASE_URL/);
  });
});
