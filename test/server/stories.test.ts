import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { storyInputSchema, storyPageSchema, storySchema } from '../../lib/stories/contract';
import { signUp, STORY } from '../support/stories/visitors';
import { plainImage, serve } from './serve';

describe('stories', () => {
  const { server, stranger } = serve();
  const feed = async (query = {}) =>
    storyPageSchema.parse((await stranger('GET', `/stories?${new URLSearchParams(query)}`)).body);

  it('shows a post, an edit and a deletion in the feed, and never an email address', async () => {
    const author = await signUp(server);
    const batchSummary = { eggsSet: 24, hatched: 20, hatchRate: 83.3, roi: null };
    const story = await author.post({ batchSummary });
    assert.deepEqual(story.batchSummary, batchSummary);
    const { body } = await stranger('GET', '/stories?bird=&cursor=');
    assert.deepEqual(storySchema.strict().parse(body.stories[0]), story);
    assert.doesNotMatch(JSON.stringify(body), /@/);

    await author.call('PUT', `/stories/${story.id}`, { ...STORY, title: 'A better title' });
    const [edited] = (await feed()).stories;
    assert.deepEqual(
      [edited.title, edited.batchSummary, edited.createdAt],
      ['A better title', null, story.createdAt],
    );
    assert.ok(edited.updatedAt > story.updatedAt);

    await author.call('DELETE', `/stories/${story.id}`);
    assert.deepEqual(await feed(), { stories: [], nextCursor: null });
  });

  it('posts once however often a post is retried, keeping the latest words', async () => {
    const author = await signUp(server);
    const send = (title: string) =>
      author.call('POST', '/stories/retried', { ...STORY, title, birdName: 'Rhea' });
    const answers = await Promise.all([1, 2, 3, 4].map(() => send('First try')));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 201]);
    await send('Second thoughts');
    assert.deepEqual(
      (await feed({ bird: 'Rhea' })).stories.map(({ title }) => title),
      ['Second thoughts'],
    );
  });

  it('pages through stories of the same instant without gaps or repeats, in any case of bird', async () => {
    const author = await signUp(server);
    const { authorId } = await author.post();
    await server.sql(
      `insert into stories (id, author_id, author_name, title, body, bird_name, created_at)
       select 'paged-' || n, $1, 'Robin', 'Title', 'Body', 'Button quail', now() - n * interval '100 microseconds'
       from generate_series(1, 60) n`,
      [authorId],
    );
    const pages = [await feed({ bird: ' button QUAIL ' })];
    await author.post({ birdName: 'Button quail' });
    while (pages.at(-1).nextCursor)
      pages.push(await feed({ bird: 'Button quail', cursor: pages.at(-1).nextCursor }));

    const stories = pages.flatMap((page) => page.stories);
    assert.deepEqual(
      pages.map((page) => page.stories.length),
      [20, 20, 20],
    );
    assert.equal(new Set(stories.map(({ id }) => id)).size, 60);
    const times = stories.map(({ createdAt }) => createdAt);
    assert.deepEqual(times, times.toSorted().reverse());
  });

  it('answers bad input with 422 and the reason', async () => {
    const author = await signUp(server);
    for (const [change, reason] of [
      [{ title: ' ab ' }, /title needs at least 3/],
      [{ title: 'x'.repeat(81) }, /title can have at most 80/],
      [{ title: 'two\nlines' }, /one line/],
      [{ title: undefined }, /title is missing/],
      [{ body: 'x'.repeat(19) }, /at least 20/],
      [{ body: 'x'.repeat(4001) }, /at most 4000/],
      [{ body: `${STORY.body}\0` }, /cannot be saved/],
      [{ birdName: '' }, /bird is missing/],
      [{ photoUrls: ['a', 'b', 'c', 'd'] }, /at most 3 photos/],
      [{ batchSummary: { eggsSet: 10, hatched: 12, hatchRate: 100 } }, /do not add up/],
      [{ batchSummary: { eggsSet: 10, hatched: 5, hatchRate: 99 } }, /do not add up/],
    ] as const) {
      const { status, body } = await author.call('POST', `/stories/${randomUUID()}`, {
        ...STORY,
        ...change,
      });
      assert.equal(status, 422);
      assert.match(body.message, reason);
    }
    for (const path of [
      '/stories?cursor=soon',
      `/stories?cursor=${'9'.repeat(20)}_a`,
      '/stories?bird=%00',
      '/stories/%00',
    ]) {
      assert.equal((await stranger('GET', path)).status, 422, path);
    }
    assert.equal(
      (await author.call('POST', '/stories/big', { body: 'x'.repeat(70_000) })).status,
      413,
    );
  });

  it('gives any text back exactly as written', async () => {
    const author = await signUp(server);
    const text = fc.string({
      unit: fc.oneof(
        fc.constantFrom(...`"'\\<>%$;{}\n\t`),
        fc.string({ unit: 'grapheme', maxLength: 1 }),
      ),
    });
    await fc.assert(
      fc.asyncProperty(text, async (middle) => {
        const body = `${STORY.body} ${middle}.`;
        fc.pre(storyInputSchema.safeParse({ ...STORY, body }).success);
        await author.post({ body, birdName: "Lady Amherst's" });
        assert.equal((await feed({ bird: "Lady Amherst's" })).stories[0].body, body);
      }),
      { seed: 21, numRuns: 25 },
    );
    assert.equal((await author.post({ body: '卵'.repeat(4000) })).body.length, 4000);
  });

  it('carries a new display name into earlier stories', async () => {
    const author = await signUp(server);
    const { id } = await author.post();
    await author.call('PUT', '/account', { displayName: ' Hill Farm ' });
    assert.equal((await stranger('GET', `/stories/${id}`)).body.authorDisplayName, 'Hill Farm');
  });

  it("deletes an account with its stories and photos, and nobody else's", async () => {
    const [leaver, stayer] = await Promise.all([signUp(server), signUp(server)]);
    const image = await plainImage().toBuffer();
    const [used] = (await leaver.upload(image, image)).body.urls;
    const [gone, kept] = [await leaver.post({ photoUrls: [used] }), await stayer.post()];

    await leaver.call('DELETE', '/account');
    assert.equal((await stranger('GET', `/stories/${gone.id}`)).status, 404);
    assert.equal((await stranger('GET', `/stories/${kept.id}`)).status, 200);
    assert.equal((await leaver.call('GET', '/account')).status, 401);
    assert.deepEqual(
      await server.sql('select id from photos union select id from users where email = $1', [
        leaver.email,
      ]),
      [],
    );
  });

  it('limits an account to 60 changes an hour', async () => {
    const author = await signUp(server);
    // Choosing a name was the first.
    const posts = await Promise.all(Array.from({ length: 60 }, () => author.post()));
    const refused = posts.filter((answer) => !answer.id);
    assert.equal(refused.length, 1);
    assert.match(refused[0].message, /Too many changes.*in 60 minutes/);
  });
});
