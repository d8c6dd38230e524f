import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createFakeStories } from '@/dev/stories/fake-stories';
import { KEEPER } from '@/dev/stories/sample-stories';
import { storyInputSchema } from '@/lib/stories/contract';
import { batchAttachment, blankDraft, draftOfStory, sharedSummary } from '@/lib/stories/draft';
import { createDrafts } from '@/lib/stories/drafts';
import { StoriesError } from '@/lib/stories/failures';
import { aBatch, anEntry, anOutcome } from '@/test/support/farm-builder';
import { MemoryStorage } from '@/test/support/memory-storage';

const WORDS = { title: 'A good hatch', body: 'Twenty of twenty-four hatched.', birdName: 'Rhea' };
const DRAFT = { ...blankDraft(), ...WORDS };

function setUp() {
  const switches = {};
  const api = createFakeStories(switches)(KEEPER.id);
  const storage = new MemoryStorage();
  const photos = new Map(['a', 'b'].map((name) => [name, new Blob([name])]));
  const shelf = {
    read: async (name) => photos.get(name) ?? null,
    discard: async (name) => photos.delete(name),
  };
  return {
    api,
    switches,
    storage,
    photos,
    launch: () => createDrafts(storage, shelf, randomUUID),
    losingAnswers: {
      ...api,
      post: (...args) => api.post(...args).then(() => Promise.reject(new StoriesError('slow'))),
    },
    titles: async () => (await api.feed({ bird: 'Rhea' })).stories.map(({ title }) => title),
  };
}

test.each([{ offline: true }, { refuseWith: 401 }, { refuseWith: 403 }, { refuseWith: 422 }])(
  'a draft and its photos outlast %o and a restart',
  async (failure) => {
    const { api, switches, photos, launch } = setUp();
    const draft = { ...DRAFT, photos: [{ name: 'a' }] };
    await launch().save(draft);
    Object.assign(switches, failure);
    await expect(launch().publish(api, draft)).rejects.toThrow(StoriesError);
    expect([await launch().find(null), photos.has('a')]).toEqual([draft, true]);
  },
);

test('a retry after a lost answer posts once, even corrected and after a restart', async () => {
  const { api, losingAnswers, launch, titles } = setUp();
  await expect(launch().publish(losingAnswers, DRAFT)).rejects.toThrow('too long');
  await launch().publish(api, { ...DRAFT, title: 'A fine hatch' });
  expect(await titles()).toEqual(['A fine hatch']);
});

test('a draft rewritten after a lost answer leaves the first story alone', async () => {
  const { api, losingAnswers, launch, titles } = setUp();
  await expect(launch().publish(losingAnswers, DRAFT)).rejects.toThrow('too long');
  await launch().publish(api, {
    ...DRAFT,
    title: 'Next month',
    body: 'Something else altogether this time.',
  });
  expect(await titles()).toEqual(['Next month', 'A good hatch']);
});

test('a second story may share the first one’s title, even on a full phone', async () => {
  const { api, storage, launch, titles } = setUp();
  storage.beforeStep = (step) => {
    if (step === 'write') throw new Error('SQLITE_FULL');
  };
  const drafts = launch();
  await drafts.publish(api, DRAFT);
  await drafts.publish(api, DRAFT);
  expect(await titles()).toHaveLength(2);
});

test('a retry sends no photo twice, and posting clears the draft and its photos', async () => {
  const { api, losingAnswers, photos, launch } = setUp();
  const drafts = launch();
  const draft = { ...DRAFT, photos: [{ name: 'a' }, { name: 'b' }] };
  await drafts.save(draft);
  await expect(drafts.publish(losingAnswers, draft)).rejects.toThrow('too long');

  const upload = jest.spyOn(api, 'uploadPhoto');
  expect((await drafts.publish(api, draft)).photoUrls).toHaveLength(2);
  expect(upload).not.toHaveBeenCalled();
  expect([await drafts.find(null), photos.size]).toEqual([null, 0]);
});

test('editing a story leaves the draft of a new one alone', async () => {
  const { api, launch } = setUp();
  const drafts = launch();
  const edit = { ...draftOfStory(await api.story('sample-power-cut')), title: 'Six hours' };
  await Promise.all([drafts.save(DRAFT), drafts.save(edit)]);
  expect((await drafts.publish(api, edit)).title).toBe('Six hours');
  expect([await drafts.find(null), await drafts.find(edit.storyId)]).toEqual([DRAFT, null]);
});

test('the server accepts any batch’s summary, which holds ROI only when switched on', () => {
  const amount = fc.integer({ min: 1, max: 99_999_999_999 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5000 }),
      fc.nat(),
      amount,
      amount,
      (eggsSet, share, cost, sale) => {
        const outcome = anOutcome({ hatched: share % (eggsSet + 1), clear: 0 });
        const attached = batchAttachment(
          aBatch({ eggsSet, outcome, money: [anEntry('eggs', cost), anEntry('sale', sale)] }),
        );
        expect(sharedSummary(attached).roi).toBeNull();
        const batchSummary = sharedSummary({ ...attached, shareRoi: true });
        expect(storyInputSchema.parse({ ...WORDS, batchSummary }).batchSummary.roi).toEqual(
          expect.any(Number),
        );
      },
    ),
  );
});
