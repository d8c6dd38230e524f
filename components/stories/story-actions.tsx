import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SignInSheet } from '@/components/stories/sign-in-sheet';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Overlay } from '@/components/ui/overlay';
import { notify } from '@/components/ui/toast';
import { useCommunity, useSignedIn } from '@/context/community-context';
import { useShowChange } from '@/hooks/use-stories';
import type { Story } from '@/lib/stories/contract';
import { allowing } from '@/lib/stories/failures';

interface StoryActionsProps {
  story: Story;
}

/** Edit and Delete for the author; Report and Hide this author for everyone else. */
export function StoryActions({ story }: StoryActionsProps): ReactElement {
  const navigation = useNavigation();
  const { session, memory, queryClient } = useCommunity();
  const { account } = useSignedIn();
  const { lastAccountId } = useStore(memory.state);
  const showChange = useShowChange();
  const [sheet, setSheet] = useState<'delete' | 'report' | 'hideAuthor' | null>(null);
  const close = (): void => setSheet(null);
  const isAuthor = story.authorId === (account?.id ?? lastAccountId);

  async function remove(): Promise<void> {
    // An earlier try may have deleted it, with only the answer lost.
    await session.call((api) => api.remove(story.id)).catch(allowing('gone'));
    navigation.goBack();
    showChange(story.id, null);
    notify.success('Story deleted');
  }

  async function report(): Promise<void> {
    await session.call((api) => api.report(story.id));
    navigation.goBack();
    // This report may have been the one that hides it.
    void queryClient.invalidateQueries({ queryKey: ['lists'] });
    notify.success('Reported. Thank you.');
  }

  async function hideAuthor(): Promise<void> {
    await memory.setHidden({ id: story.authorId, name: story.authorDisplayName }, true);
    navigation.goBack();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {isAuthor ? (
        <>
          <Button
            label="Edit"
            icon="edit-3"
            variant="soft"
            className="grow"
            onPress={() => navigation.navigate('StoryEditor', { storyId: story.id })}
          />
          <Button
            label="Delete"
            icon="trash-2"
            variant="danger-soft"
            className="grow"
            onPress={() => setSheet('delete')}
          />
        </>
      ) : (
        <>
          <Button
            label="Report"
            icon="flag"
            variant="outline"
            size="sm"
            className="grow"
            onPress={() => setSheet('report')}
          />
          <Button
            label="Hide this author"
            icon="eye-off"
            variant="outline"
            size="sm"
            className="grow"
            onPress={() => setSheet('hideAuthor')}
          />
        </>
      )}
      {/* One overlay, as iOS cannot open the question's Modal while it closes the sign-in's. */}
      {sheet && (
        <Overlay label={story.title} onClose={close}>
          {!account && (sheet === 'delete' || sheet === 'report') && (
            <SignInSheet title={`Sign in to ${sheet}`} onClose={close} />
          )}
          {account && sheet === 'delete' && (
            <ConfirmSheet
              icon="trash-2"
              title="Delete this story?"
              body="The story and its photos are removed for everyone. This cannot be undone."
              confirmLabel="Delete story"
              busyLabel="Deleting…"
              onConfirm={remove}
              onClose={close}
            />
          )}
          {account && sheet === 'report' && (
            <ConfirmSheet
              icon="flag"
              title="Report this story?"
              body="Report spam, abuse or advice that could harm birds. A moderator will look at it, and the author is not told who reported it."
              confirmLabel="Report story"
              busyLabel="Reporting…"
              onConfirm={report}
              onClose={close}
            />
          )}
          {sheet === 'hideAuthor' && (
            <ConfirmSheet
              icon="eye-off"
              tone="warning"
              title={`Hide ${story.authorDisplayName}?`}
              body="Their stories will no longer show on this phone, and they are not told. You can undo this in Settings, under Account."
              confirmLabel="Hide author"
              onConfirm={hideAuthor}
              onClose={close}
            />
          )}
        </Overlay>
      )}
    </View>
  );
}
