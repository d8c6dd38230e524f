import type { StoriesApi } from '@/lib/services/stories';
import {
  type Account,
  type Story,
  type StoryInput,
  type StoryPage,
  STORY_LIMITS,
} from '@/lib/stories/contract';
import { failureFor, StoriesError } from '@/lib/stories/failures';
import { withinCallLimit } from '@/lib/stories/time-limit';
import { nameKey } from '@/lib/text';

import { SAMPLE_ACCOUNTS, SAMPLE_STORIES } from './sample-stories';

/** Read at every call, so they can be changed as a test goes. */
interface FakeSwitches {
  delayMs?: number;
  offline?: boolean;
  /** The status that every post, edit, deletion, report and decision gets. */
  refuseWith?: number;
}

// The "#" turns a thumbnail's longer address into a fragment of the same picture.
const addressOf = (picture: Blob): string => `${URL.createObjectURL(picture)}#`;

function sampleStories(): Story[] {
  return SAMPLE_STORIES.map(({ author, hoursAgo, pictures = [], ...story }) => {
    const createdAt = new Date(Date.now() - hoursAgo * 3_600_000).toISOString();
    return {
      batchSummary: null,
      reportCount: 0,
      hidden: false,
      ...story,
      authorId: author.id,
      authorDisplayName: author.displayName,
      photoUrls: pictures.map((svg) => addressOf(new Blob([svg], { type: 'image/svg+xml' }))),
      createdAt,
      updatedAt: createdAt,
    };
  });
}

function pageOf(stories: Story[], cursor: string | undefined): StoryPage {
  const start = Number(cursor ?? 0);
  const end = start + STORY_LIMITS.pageSize;
  return {
    stories: stories.slice(start, end),
    nextCursor: end < stories.length ? String(end) : null,
  };
}

/** The server's calls in memory, over the sample stories. A token is a sample account's id. */
export function createFakeStories(switches: FakeSwitches): (token: string | null) => StoriesApi {
  let stories = sampleStories();
  const accounts = new Map(SAMPLE_ACCOUNTS.map((account) => [account.id, { ...account }]));
  const reports = new Set<string>();

  function find(id: string): Story {
    const story = stories.find((each) => each.id === id);
    if (!story) throw new StoriesError('gone');
    return story;
  }

  function answer<T>(work: () => T): Promise<T> {
    return withinCallLimit(async () => {
      if (switches.delayMs) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
      if (switches.offline) throw new StoriesError('unreachable');
      return structuredClone(work());
    });
  }

  function change<T>(work: () => T): Promise<T> {
    return answer(() => {
      if (switches.refuseWith) throw failureFor(switches.refuseWith, 'The server refused that.');
      return work();
    });
  }

  return (token) => {
    function caller(isAllowed: (account: Account) => boolean = () => true): Account {
      const account = accounts.get(token ?? '');
      if (!account) throw new StoriesError('signedOut');
      if (!isAllowed(account)) throw failureFor(403, 'You are not allowed to do that.');
      return account;
    }

    function edit(id: string, input: StoryInput): Story {
      caller((account) => account.id === find(id).authorId);
      return Object.assign(find(id), input, { updatedAt: new Date().toISOString() });
    }

    function post(id: string, input: StoryInput): Story {
      if (stories.some((story) => story.id === id)) return edit(id, input);
      const { id: authorId, displayName: authorDisplayName } = caller();
      const createdAt = new Date().toISOString();
      const standing = { createdAt, updatedAt: createdAt, reportCount: 0, hidden: false };
      stories.unshift({ ...input, ...standing, id, authorId, authorDisplayName });
      return find(id);
    }

    function report(id: string): void {
      const story = find(id);
      const key = `${id} ${caller((account) => account.id !== story.authorId).id}`;
      if (reports.has(key)) return;
      reports.add(key);
      story.reportCount += 1;
      story.hidden ||= story.reportCount >= STORY_LIMITS.reportsToHide;
    }

    return {
      feed: ({ bird, cursor }) =>
        answer(() => {
          const matching = stories.filter(
            ({ birdName }) => !bird || nameKey(birdName) === nameKey(bird),
          );
          return pageOf(
            matching.filter(({ hidden }) => !hidden),
            cursor,
          );
        }),
      story: (id) => answer(() => find(id)),
      post: (id, input) => change(() => post(id, input)),
      edit: (id, input) => change(() => edit(id, input)),
      remove: (id) =>
        change(() => {
          caller((account) => account.id === find(id).authorId);
          stories = stories.filter((story) => story.id !== id);
        }),
      report: (id) => change(() => report(id)),
      uploadPhoto: (jpeg) => answer(() => caller() && addressOf(jpeg)),
      queue: ({ list, cursor }) =>
        answer(() => {
          caller(({ moderator }) => moderator);
          const listed = stories.filter(({ hidden, reportCount }) =>
            list === 'hidden' ? hidden : !hidden && reportCount > 0,
          );
          return pageOf(listed, cursor);
        }),
      decide: (id, decision) =>
        change(() => {
          caller(({ moderator }) => moderator);
          return Object.assign(
            find(id),
            decision === 'hide' ? { hidden: true } : { hidden: false, reportCount: 0 },
          );
        }),
      account: () => answer(caller),
      rename: (displayName) =>
        answer(() => {
          for (const story of stories)
            if (story.authorId === token) story.authorDisplayName = displayName;
          return Object.assign(caller(), { displayName });
        }),
      signOut: () => answer(() => void caller()),
      deleteAccount: () =>
        answer(() => {
          const { id } = caller();
          stories = stories.filter(({ authorId }) => authorId !== id);
        }),
    };
  };
}
