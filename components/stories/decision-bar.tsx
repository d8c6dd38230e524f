import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { notify } from '@/components/ui/toast';
import { useCommunity } from '@/context/community-context';
import { useShowChange } from '@/hooks/use-stories';
import { useTask } from '@/hooks/use-task';
import type { Decision } from '@/lib/services/stories';
import type { Story } from '@/lib/stories/contract';
import { counted } from '@/lib/text';

interface DecisionBarProps {
  story: Story;
  offerHide: boolean;
}

/** A moderator's choices for one story. */
export function DecisionBar({ story, offerHide }: DecisionBarProps): ReactElement {
  const { session } = useCommunity();
  const showChange = useShowChange();
  const restoring = useTask();
  const hiding = useTask();

  async function decide(decision: Decision): Promise<void> {
    showChange(story.id, await session.call((api) => api.decide(story.id, decision)));
    notify.success(decision === 'hide' ? 'Story hidden' : 'Reports cleared');
  }

  return (
    <View className="gap-2">
      <FailureBanner message={hiding.error ?? restoring.error} />
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow flex-row gap-2">
          <Badge
            tone={story.reportCount > 0 ? 'danger' : 'neutral'}
            icon="flag"
            label={counted(story.reportCount, 'report')}
          />
          {story.hidden && <Badge icon="eye-off" label="Hidden" />}
        </View>
        <View className="flex-row gap-2">
          {(story.hidden || story.reportCount > 0) && (
            <Button
              label={story.hidden ? 'Restore' : 'Keep'}
              variant="soft"
              size="sm"
              busy={restoring.busy}
              disabled={hiding.busy}
              onPress={() => void restoring.run(() => decide('restore'))}
            />
          )}
          {offerHide && (
            <Button
              label={story.hidden ? 'Keep hidden' : 'Hide'}
              variant="danger-soft"
              size="sm"
              busy={hiding.busy}
              disabled={restoring.busy}
              onPress={() => void hiding.run(() => decide('hide'))}
            />
          )}
        </View>
      </View>
    </View>
  );
}
