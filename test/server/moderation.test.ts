import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { runEntry } from '../support/stories/test-server';
import { signUp, STORY } from '../support/stories/visitors';
import { serve } from './serve';

describe('reports and moderation', () => {
  const { server, stranger } = serve();
  let author, moderator, readers;
  before(async () => {
    [author, ...readers] = await Promise.all(Array.from({ length: 6 }, () => signUp(server)));
    moderator = await signUp(server, { moderator: true });
  });

  const report = (id, reporters) =>
    Promise.all(reporters.map(({ call }) => call('POST', `/stories/${id}/report`)));
  const lists = async (call, path, id) =>
    (await call('GET', path)).body.stories.some((story) => story.id === id);

  async function standing(id) {
    const places = {
      feed: await lists(stranger, '/stories', id),
      filtered: await lists(stranger, '/stories?bird=Chicken', id),
      waiting: await lists(moderator.call, '/moderation/stories', id),
      hidden: await lists(moderator.call, '/moderation/stories?list=hidden', id),
    };
    const { reportCount } = (await author.call('GET', `/stories/${id}`)).body;
    return [reportCount, ...Object.keys(places).filter((place) => places[place])];
  }

  it('counts five reports by one account once', async () => {
    const { id } = await author.post();
    await report(id, Array(5).fill(readers[0]));
    assert.deepEqual(await standing(id), [1, 'feed', 'filtered', 'waiting']);
  });

  it('hides a story when five accounts report at once', async () => {
    for (let round = 0; round < 5; round++) {
      const { id } = await author.post();
      await report(id, readers);
      assert.deepEqual(await standing(id), [5, 'waiting']);
    }
  });

  it('keeps a story with four reports in the feed', async () => {
    const { id } = await author.post();
    await report(id, readers.slice(1));
    assert.deepEqual(await standing(id), [4, 'feed', 'filtered', 'waiting']);
  });

  it('never unhides a story or clears its reports on an edit or a repeated post', async () => {
    const { id } = await author.post();
    await report(id, readers);
    for (const method of ['PUT', 'POST']) {
      await author.call(method, `/stories/${id}`, { ...STORY, hidden: false, reportCount: 0 });
      assert.deepEqual(await standing(id), [5, 'waiting']);
    }
  });

  it('zeroes the count on restore, and takes no second report from the same accounts', async () => {
    const { id } = await author.post();
    await report(id, readers);
    await moderator.call('POST', `/stories/${id}/hide`);
    assert.deepEqual(await standing(id), [5, 'hidden']);
    await moderator.call('POST', `/stories/${id}/restore`);
    await report(id, readers);
    assert.deepEqual(await standing(id), [0, 'feed', 'filtered']);
    await report(id, [moderator]);
    assert.deepEqual(await standing(id), [1, 'feed', 'filtered', 'waiting']);
  });

  it('gives no second report to someone who deletes their account and joins again', async () => {
    const { id } = await author.post();
    const first = await signUp(server);
    await report(id, [first]);
    await first.call('DELETE', '/account');
    await report(id, [await signUp(server, { email: first.email })]);
    assert.equal((await standing(id))[0], 1);
  });

  it("sets and clears the moderator flag by the operator's command", async () => {
    const keeper = await signUp(server);
    const command = (...args) =>
      runEntry(['set-moderator.ts', ...args], { DATABASE_URL: server.databaseUrl }).ended;
    const queueStatus = async () => (await keeper.call('GET', '/moderation/stories')).status;

    assert.equal((await command('grant', keeper.email.toUpperCase())).code, 0);
    assert.equal(await queueStatus(), 200);
    await command('revoke', keeper.email);
    assert.equal(await queueStatus(), 403);

    const unknown = await command('grant', 'nobody@pipday.test');
    assert.equal(unknown.code, 1);
    assert.match(unknown.output, /No account uses nobody@pipday.test/);
  });
});
