import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCommunity, useSignedIn } from '@/context/community-context';
import type { StoriesApi } from '@/lib/services/stories';
import type { QueueQuery, Story, StoryPage } from '@/lib/stories/contract';
import { failedAs } from '@/lib/stories/failures';
import { withChange } from '@/lib/stories/feed';

type Pages = InfiniteData<StoryPage>;

export interface StoryPages {
  query: UseInfiniteQueryResult<Story[]>;
  /** Fetches the newest page alone, however far the reader had scrolled. */
  refresh: () => Promise<unknown>;
}

function useStoryPages(
  key: string[],
  fetchPage: (api: StoriesApi, cursor: string) => Promise<StoryPage>,
): StoryPages {
  const { queryClient, session } = useCommunity();
  const queryKey = ['lists', ...key];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => session.call((api) => fetchPage(api, pageParam)),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.stories),
  });

  function refresh(): Promise<unknown> {
    queryClient.setQueryData<Pages>(queryKey, (data) =>
      data && data.pages.length > 1
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : undefined,
    );
    return query.refetch();
  }

  return { query, refresh };
}

/** "" is every bird. */
export function useFeed(bird: string): StoryPages {
  const { memory } = useCommunity();
  return useStoryPages(['feed', bird], async (api, cursor) => {
    const page = await api.feed({ bird, cursor });
    if (!bird && !cursor) memory.savePage(page.stories);
    return page;
  });
}

export function useQueue(list: QueueQuery['list']): StoryPages {
  return useStoryPages(['queue', list], (api, cursor) => api.queue({ list, cursor }));
}

/** Shows a story's new state, or with null its removal, everywhere at once, then asks the server. */
export function useShowChange(): (id: string, changed: Story | null) => void {
  const { queryClient, memory } = useCommunity();
  return (id, changed) => {
    memory.savePage(withChange(memory.state.getState().savedPage, id, changed));
    queryClient.setQueriesData({ queryKey: ['story', id] }, changed);
    queryClient.setQueriesData<Pages>(
      { queryKey: ['lists'] },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            stories: withChange(page.stories, id, changed),
          })),
        },
    );
    void queryClient.invalidateQueries({ queryKey: ['lists'] });
  };
}

/** Starts from the copy in a list, so it opens at once and offline. Null once the story is gone. */
export function useStory(id: string): UseQueryResult<Story | null> {
  const { queryClient, memory, session } = useCommunity();
  const { account } = useSignedIn();
  const showChange = useShowChange();

  function listedCopy(): Story | undefined {
    const listed = queryClient
      .getQueriesData<Pages>({ queryKey: ['lists'], type: 'active' })
      .flatMap(([, data]) => data?.pages.flatMap((page) => page.stories) ?? []);
    return [...listed, ...memory.state.getState().savedPage].find((story) => story.id === id);
  }

  return useQuery({
    // Whether a hidden story can be read depends on who asks.
    queryKey: ['story', id, account?.id],
    initialData: listedCopy,
    queryFn: () =>
      session
        .call((api) => api.story(id))
        .catch((error: unknown) => {
          if (!failedAs('gone', error)) throw error;
          showChange(id, null);
          return null;
        }),
  });
}
