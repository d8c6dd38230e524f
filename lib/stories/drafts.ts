import { KeeperError } from '@/lib/errors';
import type { KeyValueStorage } from '@/lib/services/storage';
import type { PhotoShelf, StoriesApi } from '@/lib/services/stories';
import type { Story } from '@/lib/stories/contract';
import { type Draft, type DraftPhoto, draftSchema, sharedSummary } from '@/lib/stories/draft';
import { failedAs } from '@/lib/stories/failures';
import { createPostIds } from '@/lib/stories/post-ids';
import { storedValue, type StoredValue } from '@/lib/stories/stored-value';

/** One draft of a new story, and one for each story being edited. */
export interface Drafts {
  find(storyId: string | null): Promise<Draft | null>;
  save(draft: Draft): Promise<void>;
  discard(draft: Draft): Promise<void>;
  /** The draft stays until the server has accepted the story. */
  publish(api: StoriesApi, draft: Draft): Promise<Story>;
}

export function createDrafts(
  storage: KeyValueStorage,
  shelf: PhotoShelf,
  newId: () => string,
): Drafts {
  const postIds = createPostIds(storage, newId);
  // On a weak signal, a retry need not send again the photos that already arrived.
  const uploaded = new Map<string, string>();

  function slot(storyId: string | null): StoredValue<Draft> {
    return storedValue(storage, storyId ? `draft/${storyId}` : 'draft', draftSchema);
  }

  async function urlOf(api: StoriesApi, photo: DraftPhoto): Promise<string> {
    if ('url' in photo) return photo.url;
    const jpeg = await shelf.read(photo.name);
    if (!jpeg)
      throw new KeeperError('A photo is no longer on this phone. Remove it and try again.');
    const url = uploaded.get(photo.name) ?? (await api.uploadPhoto(jpeg));
    uploaded.set(photo.name, url);
    return url;
  }

  async function discard(draft: Draft): Promise<void> {
    await slot(draft.storyId).clear();
    if (!draft.storyId) await postIds.forget();
    for (const photo of draft.photos) if ('name' in photo) await shelf.discard(photo.name);
  }

  return {
    find: (storyId) => slot(storyId).read(),
    save: (draft) => slot(draft.storyId).write(draft),
    discard,
    async publish(api, draft) {
      const photoUrls: string[] = [];
      // One by one, so that each photo has the whole time limit to itself.
      for (const photo of draft.photos) photoUrls.push(await urlOf(api, photo));

      const { storyId, title, body, birdName } = draft;
      const input = { title, body, birdName, photoUrls, batchSummary: sharedSummary(draft) };
      try {
        const story = storyId
          ? await api.edit(storyId, input)
          : await api.post(await postIds.idFor(draft), input);
        // The story is up, so a leftover draft must not read as a failed post.
        await discard(draft).catch(() => undefined);
        return story;
      } catch (error) {
        // The server may have cleared the uploads, or they may be another account's.
        if (failedAs('refused', error)) uploaded.clear();
        throw error;
      }
    },
  };
}
