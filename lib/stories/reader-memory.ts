import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/services/storage';
import { type Story, storySchema } from '@/lib/stories/contract';
import { storedValue } from '@/lib/stories/stored-value';

const authorSchema = z.object({ id: z.string(), name: z.string() });

type HiddenAuthor = z.infer<typeof authorSchema>;

export interface Remembered {
  /** The newest page as last seen, for reading offline. */
  savedPage: Story[];
  hiddenAuthors: HiddenAuthor[];
  /** A restart signs the keeper out, and their own stories should still offer Edit and Delete. */
  lastAccountId: string | null;
}

/** What the phone keeps for a reader, signed in or not. */
export interface ReaderMemory {
  state: StoreApi<Remembered>;
  savePage(stories: Story[]): void;
  noteAccount(id: string | null): void;
  setHidden(author: HiddenAuthor, hidden: boolean): Promise<void>;
}

export async function openReaderMemory(storage: KeyValueStorage): Promise<ReaderMemory> {
  const page = storedValue(storage, 'page', z.array(storySchema));
  const authors = storedValue(storage, 'hidden-authors', z.array(authorSchema));
  const account = storedValue(storage, 'last-account', z.string().nullable());
  // The page and the account are conveniences, so Stories carries on when storage fails them.
  const [savedPage, lastAccountId, hiddenAuthors] = await Promise.all([
    page.read().catch(() => null),
    account.read().catch(() => null),
    authors.read(),
  ]);
  const state = createStore<Remembered>(() => ({
    savedPage: savedPage ?? [],
    hiddenAuthors: hiddenAuthors ?? [],
    lastAccountId,
  }));

  return {
    state,
    savePage(stories) {
      state.setState({ savedPage: stories });
      page.write(stories).catch(() => undefined);
    },
    noteAccount(id) {
      state.setState({ lastAccountId: id });
      account.write(id).catch(() => undefined);
    },
    async setHidden(author, hidden) {
      const others = state.getState().hiddenAuthors.filter(({ id }) => id !== author.id);
      const next = hidden ? [...others, author] : others;
      await authors.write(next);
      state.setState({ hiddenAuthors: next });
    },
  };
}
