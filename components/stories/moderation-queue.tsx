import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DecisionBar } from '@/components/stories/decision-bar';
import { StoryCard } from '@/components/stories/story-card';
import { StoryList } from '@/components/stories/story-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Segments } from '@/components/ui/segments';
import { useQueue } from '@/hooks/use-stories';
import { type QueueQuery, STORY_LIMITS } from '@/lib/stories/contract';

const LISTS = [
  { value: 'waiting', label: 'To review', icon: 'flag' },
  { value: 'hidden', label: 'Taken down', icon: 'eye-off' },
] as const;

const WHEN_EMPTY = {
  waiting: {
    title: 'Nothing to review',
    body: `Reported stories wait here. At ${STORY_LIMITS.reportsToHide} reports a story leaves the feed until you decide.`,
  },
  hidden: {
    title: 'Nothing taken down',
    body: 'Stories that a moderator hides can be restored from here.',
  },
};

export function ModerationQueue(): ReactElement {
  const [list, setList] = useState<QueueQuery['list']>('waiting');
  const queue = useQueue(list);
  return (
    <>
      <Segments
        label="Reported stories"
        options={LISTS}
        value={list}
        onChange={setList}
        className="mx-4 mb-1 mt-3"
      />
      <StoryList
        key={list}
        pages={queue}
        stories={queue.query.data ?? []}
        renderStory={(story) => (
          <View role="group" aria-label={story.title} className="gap-2 pb-3">
            <StoryCard story={story} />
            <DecisionBar key={story.id} story={story} offerHide={list === 'waiting'} />
          </View>
        )}
        empty={<EmptyState icon="shield" tone="primary" {...WHEN_EMPTY[list]} />}
      />
    </>
  );
}
