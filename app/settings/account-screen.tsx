import type { ReactElement } from 'react';

import { AccountPanel } from '@/components/stories/account-panel';
import { CommunityGate } from '@/components/stories/community-gate';
import { HiddenAuthors } from '@/components/stories/hidden-authors';
import { SignInButton } from '@/components/stories/sign-in-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useSignedIn } from '@/context/community-context';

function AccountPage(): ReactElement {
  const { account } = useSignedIn();
  return (
    <Screen title="Account">
      {account ? (
        <AccountPanel account={account} />
      ) : (
        <EmptyState
          icon="user"
          tone="primary"
          title="You are signed out"
          body="An account is only for posting and reporting stories. Your batches and records stay on this phone either way."
        >
          <SignInButton />
        </EmptyState>
      )}
      <HiddenAuthors />
    </Screen>
  );
}

export default function AccountScreen(): ReactElement {
  return (
    <CommunityGate title="Account">
      <AccountPage />
    </CommunityGate>
  );
}
