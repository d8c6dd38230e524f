import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { createSharedReads } from '../../server/stories/shared-reads';

function setUp() {
  const share = createSharedReads<string>();
  const reads = [];
  const ask = (key = 'page') =>
    share(key, () => new Promise((resolve, reject) => reads.push({ resolve, reject })));
  return { ask, reads };
}

describe('shared reads', () => {
  it('give latecomers one fresh read, never the one under way', async () => {
    const { ask, reads } = setUp();
    const early = ask();
    await settle();
    const late = [ask(), ask()];
    reads[0].resolve('before the post');
    await settle();
    reads[1].resolve('after the post');
    assert.deepEqual(await Promise.all([early, ...late]), [
      'before the post',
      'after the post',
      'after the post',
    ]);
    assert.equal(reads.length, 2);
  });

  it('keep pages apart, and a failure to those who shared it', async () => {
    const { ask, reads } = setUp();
    const [failing, other] = [ask(), ask('another page')];
    await settle();
    const next = ask();
    reads[0].reject(new Error('lost'));
    reads[1].resolve('other');
    await assert.rejects(failing, /lost/);
    await settle();
    reads[2].resolve('again');
    assert.deepEqual([await other, await next], ['other', 'again']);
  });
});
