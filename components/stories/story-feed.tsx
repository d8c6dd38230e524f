import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { BirdFilter } from '@/components/stories/bird-filter';
import { FeedNote } from '@/components/stories/feed-note';
import { SignInSheet } from '@/components/stories/sign-in-sheet';
import { StoryCard } from '@/components/stories/story-card';
import { StoryList } from '@/components/stories/story-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useCommunity, useOnline, useSignedIn } from '@/context/community-context';
import { usePalette } from '@/context/theme-context';
import { useFeed } from '@/hooks/use-stories';
import { failedAs } from '@/lib/stories/failures';
import { storiesToShow } from '@/lib/stories/feed';

export function StoryFeed(): ReactElement {
  const navigation = useNavigation();
  const { primary } = usePalette();
  const { account } = useSignedIn();
  const online = useOnline();
  const [bird, setBird] = useState('');
  const [signingIn, setSigningIn] = useState(false);
  const feed = useFeed(bird);
  const { data, error, isFetching, isFetchNextPageError } = feed.query;
  const stories = storiesToShow(data, bird, useStore(useCommunity().memory.state));
  const reachable = online && (isFetchNextPageError || !failedAs('unreachable', error));

  function openEditor(): void {
    setSigningIn(false);
    // The new story may be about another bird, and should be in sight once posted.
    setBird('');
    navigation.navigate('StoryEditor');
  }
  const write = account ? openEditor : () => setSigningIn(true);

  return (
    <Screen
      title="Stories"
      scroll={false}
      right={
        <>
          {account?.moderator && (
            <IconButton
              icon="shield"
              label="Reported stories"
              onPress={() => navigation.navigate('Moderation')}
              className="-mr-2"
            />
          )}
          {isFetching ? (
            <ActivityIndicator aria-label="Fetching stories" color={primary} className="w-11" />
          ) : (
            <IconButton
              icon="refresh-cw"
              label="Refresh"
              disabled={!online}
              onPress={() => void feed.refresh()}
            />
          )}
          <Button label="Write" icon="edit-3" size="sm" disabled={!reachable} onPress={write} />
        </>
      }
      toolbar={
        <>
          <BirdFilter value={bird} onChange={setBird} />
          {stories.length > 0 && <FeedNote {...feed} />}
        </>
      }
    >
      <StoryList
        key={bird}
        pages={feed}
        stories={stories}
        renderStory={(story) => <StoryCard story={story} />}
        empty={
          <EmptyState
            icon="message-circle"
            title={bird ? 'No stories about this bird yet' : 'No stories yet'}
            body="A tip, a result or a lesson learnt the hard way will help the next keeper."
            action={{ label: 'Share the first', icon: 'edit-3', onPress: write }}
          />
        }
      />
      {signingIn && (
        <SignInSheet
          title="Sign in to write"
          onSignedIn={openEditor}
          onClose={() => setSigningIn(false)}
        />
      )}
    </Screen>
  );
}
