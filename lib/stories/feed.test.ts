import { createFakeStories } from '@/dev/stories/fake-stories';
import { initialsOf, postedWhen, storiesToShow } from '@/lib/stories/feed';
import { openReaderMemory } from '@/lib/stories/reader-memory';
import { MemoryStorage } from '@/test/support/memory-storage';

test('after a restart the saved page stands in, by bird and without hidden authors', async () => {
  const storage = new MemoryStorage();
  const memory = await openReaderMemory(storage);
  memory.savePage((await createFakeStories({})(null).feed({})).stories);
  await memory.setHidden({ id: 'sample-deals', name: 'Incubator Deals' }, true);

  const remembered = (await openReaderMemory(storage)).state.getState();
  expect(storiesToShow(undefined, 'chicken', remembered).map(({ id }) => id)).toEqual([
    'sample-marans',
    'sample-power-cut',
  ]);
  expect(storiesToShow([], '', remembered)).toEqual([]);
});

test('a damaged saved page counts as none', async () => {
  const storage = new MemoryStorage(new Map([['pipday:stories:page', '[{"id":']]));
  expect((await openReaderMemory(storage)).state.getState().savedPage).toEqual([]);
});

test('dates a story by the reader’s own calendar', () => {
  expect(postedWhen('2027-06-09T23:30:00.000Z', '2027-06-10')).toBe('today');
  expect(postedWhen('2027-06-04T12:00:00.000Z', '2027-06-10')).toBe('6 days ago');
  expect(postedWhen('2027-06-03T12:00:00.000Z', '2027-06-10')).toBe('3 Jun 2027');
});

test('initials keep whole characters', () => {
  expect(['ébène de la ferme', '🐣 Farm', 'Wren'].map(initialsOf)).toEqual(['ÉD', '🐣F', 'W']);
});
