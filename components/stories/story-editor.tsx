import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { SignInSheet } from '@/components/stories/sign-in-sheet';
import { StoryFields } from '@/components/stories/story-fields';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FailureBanner } from '@/components/ui/failure-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { notify } from '@/components/ui/toast';
import { useCommunity, useOnline, useSignedIn } from '@/context/community-context';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useShowChange } from '@/hooks/use-stories';
import { useTask } from '@/hooks/use-task';
import type { Draft } from '@/lib/stories/draft';

const WORDS = {
  post: {
    title: 'New story',
    action: 'Post story',
    busy: 'Posting…',
    done: 'Story posted',
    signIn: 'Sign in to post',
  },
  edit: {
    title: 'Edit story',
    action: 'Save changes',
    busy: 'Saving…',
    done: 'Story updated',
    signIn: 'Sign in to save',
  },
};

interface StoryEditorProps {
  draft: Draft;
  /** True when the draft was found on the phone. */
  restored: boolean;
}

export function StoryEditor({ draft, restored }: StoryEditorProps): ReactElement {
  const navigation = useNavigation();
  const { session, drafts } = useCommunity();
  const { account } = useSignedIn();
  const online = useOnline();
  const showChange = useShowChange();
  const { form, keeping } = useDraftForm(draft, restored);
  const { run, busy, error } = useTask();
  const [intent, setIntent] = useState<'publish' | 'discard' | null>(null);
  const words = WORDS[draft.storyId ? 'edit' : 'post'];

  async function publish(finished: Draft): Promise<void> {
    Keyboard.dismiss();
    // With this intent and no account, the sign-in sheet shows: now, or after a 401.
    setIntent('publish');
    if (!session.state.getState().account) return;
    const story = await session.call((api) => drafts.publish(api, finished));
    showChange(story.id, story);
    notify.success(words.done);
    if (navigation.isFocused()) navigation.goBack();
  }
  const submit = (): void => void run(form.handleSubmit(publish));

  async function discard(): Promise<void> {
    await drafts.discard(form.getValues());
    navigation.goBack();
  }

  return (
    <Screen
      title={words.title}
      subtitle={keeping === 'kept' ? 'Draft saved on this phone' : undefined}
      right={
        keeping !== 'untouched' && (
          <IconButton
            icon="trash-2"
            label="Discard draft"
            disabled={busy}
            onPress={() => setIntent('discard')}
          />
        )
      }
      footer={
        <>
          {keeping === 'failed' && (
            <FailureBanner message="This draft could not be saved on the phone. Post it before you leave." />
          )}
          {online ? (
            <FailureBanner message={error} />
          ) : (
            <Callout
              tone="warning"
              icon="wifi-off"
              body="You are offline. Keep writing, and post when you are connected."
            />
          )}
          <Button
            label={words.action}
            icon="send"
            size="lg"
            busy={busy}
            busyLabel={words.busy}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <StoryFields form={form} />
      {intent === 'publish' && !account && (
        <SignInSheet title={words.signIn} onSignedIn={submit} onClose={() => setIntent(null)} />
      )}
      {intent === 'discard' && (
        <ConfirmSheet
          icon="trash-2"
          title="Discard this draft?"
          body={
            draft.storyId
              ? 'Your changes are dropped, and the story stays as it was posted.'
              : 'What you have written here is removed from this phone.'
          }
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          onConfirm={discard}
          onClose={() => setIntent(null)}
        />
      )}
    </Screen>
  );
}
