import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, it } from 'node:test';

import { adminSql, runEntry } from '../support/stories/test-server';
import { browserAt, callerAt, newEmail, signUp, STORY } from '../support/stories/visitors';
import { serve } from './serve';

describe('the production entry', () => {
  it('names every setting that is missing', async () => {
    const { code, output } = await runEntry(['main.ts'], { PORT: ' ' }).ended;
    assert.equal(code, 1);
    assert.deepEqual(output.match(/\w+(?= is missing)/g), [
      'DATABASE_URL',
      'PORT',
      'PUBLIC_URL',
      'AUTH_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
    ]);
  });

  it('names a wrong setting without quoting it', async () => {
    const wrong = { PORT: 'eighty', PUBLIC_URL: 'stories', AUTH_SECRET: 'hunter2' };
    const { output } = await runEntry(['main.ts'], wrong).ended;
    assert.deepEqual(output.match(/\w+(?= must be)/g), Object.keys(wrong));
    assert.doesNotMatch(output, /hunter2/);
  });
});

describe('two copies that start together on one empty database', () => {
  const { server, stranger } = serve({}, 2);

  it('share sign-ins, stories and rate limits', async () => {
    const author = await signUp(server);
    const { url } = server.copies[1];
    assert.equal((await callerAt(url, author.token)('POST', '/stories/shared', STORY)).status, 201);
    assert.equal((await stranger('GET', '/stories/shared')).status, 200);

    const email = newEmail();
    const statuses = [];
    for (let turn = 0; turn < 6; turn++) {
      const copy = Object.create(server, { url: { value: server.copies[turn % 2].url } });
      statuses.push((await browserAt(copy).send({ step: 'email', email })).status);
    }
    assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
  });

  it('outlive the database going away, and leak no SQL, address or token meanwhile', async () => {
    const author = await signUp(server);
    await adminSql(`alter database ${server.database} allow_connections false`);
    await adminSql(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${server.database}'`,
    );

    assert.equal((await stranger('GET', '/health')).status, 503);
    for (const path of ['/stories', '/account']) {
      const { status, body } = await author.call('GET', path);
      assert.deepEqual(
        [status, body],
        [500, { message: 'Something went wrong on our side. Please try again.' }],
      );
    }
    assert.match((await author.browser.send()).page, /Something went wrong on our side/);

    await adminSql(`alter database ${server.database} allow_connections true`);
    for (const { url, output } of server.copies) {
      assert.deepEqual((await callerAt(url)('GET', '/health')).body, { status: 'ok' });
      assert.equal((await callerAt(url, author.token)('GET', '/account')).status, 200);
      for (const secret of [author.token.split('.')[0], author.email])
        assert.ok(!output().includes(secret));
    }
    assert.match(server.copies[0].output(), /Lost a database connection/);
  });

  it('finish an open request when told to stop, then exit cleanly', async () => {
    const { token } = await signUp(server);
    const posting = request(`${server.url}/stories/last`, {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(posting, 'continue');

    const stopped = server.copies[0].stop();
    const stillServing = () =>
      stranger('GET', '/health').then(
        ({ status }) => status === 200,
        () => false,
      );
    while (await stillServing());
    const [response] = await once(posting.end(JSON.stringify(STORY)), 'response');
    assert.equal(response.resume().statusCode, 201);
    assert.equal((await stopped).code, 0);
  });
});
