import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';

import { NotLoaded } from '@/components/stories/not-loaded';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Loader } from '@/components/ui/loader';
import { useOnline } from '@/context/community-context';
import { usePalette } from '@/context/theme-context';
import type { StoryPages } from '@/hooks/use-stories';
import { useTask } from '@/hooks/use-task';
import { failureMessage } from '@/lib/errors';
import type { Story } from '@/lib/stories/contract';

function OlderStories({ query }: Pick<StoryPages, 'query'>): ReactElement | null {
  const fetchOlder = (): void => void query.fetchNextPage();
  if (!useOnline() || !query.hasNextPage) return null;
  if (query.isFetchingNextPage) return <Loader label="Loading older stories" />;
  if (query.isFetchNextPageError) {
    return (
      <ErrorState
        compact
        title="Older stories did not load"
        body={failureMessage(query.error)}
        onRetry={fetchOlder}
      />
    );
  }
  return <Button label="Show older stories" variant="outline" onPress={fetchOlder} />;
}

interface StoryListProps {
  pages: StoryPages;
  stories: Story[];
  renderStory: (story: Story) => ReactElement;
  /** For when the server has answered that there are none. */
  empty: ReactElement;
}

export function StoryList({
  pages: { query, refresh },
  stories,
  renderStory,
  empty,
}: StoryListProps): ReactElement {
  const online = useOnline();
  const { primary } = usePalette();
  const pull = useTask();

  if (stories.length === 0 && !query.hasNextPage) {
    return query.isSuccess && online ? empty : <NotLoaded query={query} what="Stories" />;
  }
  return (
    <FlashList
      data={stories}
      keyExtractor={(story) => story.id}
      renderItem={({ item }) => <View className="pb-3">{renderStory(item)}</View>}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
      // Otherwise a new story would arrive out of sight, above the first one.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1.5}
      onEndReached={() => {
        if (online && query.hasNextPage && query.isSuccess && !query.isFetching)
          void query.fetchNextPage();
      }}
      ListFooterComponent={<OlderStories query={query} />}
      refreshControl={
        <RefreshControl
          refreshing={pull.busy && online}
          onRefresh={() => void pull.run(refresh)}
          tintColor={primary}
          colors={[primary]}
        />
      }
    />
  );
}
