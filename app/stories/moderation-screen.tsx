import type { ReactElement } from 'react';

import { CommunityGate } from '@/components/stories/community-gate';
import { ModerationQueue } from '@/components/stories/moderation-queue';
import { SignInButton } from '@/components/stories/sign-in-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useSignedIn } from '@/context/community-context';

const TITLE = 'Reported stories';

function ModerationPage(): ReactElement {
  const { account } = useSignedIn();
  return (
    <Screen title={TITLE} scroll={!account?.moderator}>
      {account?.moderator ? (
        <ModerationQueue />
      ) : (
        <EmptyState
          icon="shield"
          title="For moderators"
          body="Reviewing reports needs a moderator’s account."
        >
          {!account && <SignInButton />}
        </EmptyState>
      )}
    </Screen>
  );
}

export default function ModerationScreen(): ReactElement {
  return (
    <CommunityGate title={TITLE}>
      <ModerationPage />
    </CommunityGate>
  );
}
