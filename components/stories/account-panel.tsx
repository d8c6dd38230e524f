import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AuthorMark } from '@/components/stories/author-mark';
import { RenameSheet } from '@/components/stories/rename-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { notify } from '@/components/ui/toast';
import { useCommunity } from '@/context/community-context';
import type { Account } from '@/lib/stories/contract';
import { failedAs } from '@/lib/stories/failures';

interface AccountPanelProps {
  account: Account;
}

export function AccountPanel({ account }: AccountPanelProps): ReactElement {
  const navigation = useNavigation();
  const { session, memory, queryClient } = useCommunity();
  const [sheet, setSheet] = useState<'rename' | 'signOut' | 'delete' | null>(null);
  const close = (): void => setSheet(null);

  async function signOut(): Promise<void> {
    await session.signOut();
    memory.noteAccount(null);
  }

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount().catch((error: unknown) => {
      // Being signed out closes this panel, which would otherwise look like success.
      if (failedAs('signedOut', error)) notify.error('Not deleted. Sign in again first.');
      throw error;
    });
    void queryClient.invalidateQueries({ queryKey: ['lists'] });
    notify.success('Account deleted');
  }

  return (
    <>
      <View className="items-center gap-1 py-2">
        <AuthorMark large name={account.displayName} />
        <Text variant="figure" className="mt-2 max-w-full text-center">
          {account.displayName}
        </Text>
        <Text variant="muted" className="max-w-full text-center">
          {account.email}
        </Text>
      </View>
      <RowGroup hint="Other keepers see your name, and never your email address.">
        <ListRow icon="user" title="Change your name" onPress={() => setSheet('rename')} />
        {account.moderator && (
          <ListRow
            icon="shield"
            tone="accent"
            title="Reported stories"
            hint="You are a moderator."
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="log-out"
          tone="neutral"
          title="Sign out"
          onPress={() => setSheet('signOut')}
        />
        <ListRow icon="trash-2" danger title="Delete account" onPress={() => setSheet('delete')} />
      </RowGroup>
      {sheet === 'rename' && <RenameSheet account={account} onClose={close} />}
      {sheet === 'signOut' && (
        <ConfirmSheet
          icon="log-out"
          tone="neutral"
          title="Sign out?"
          body="Your stories stay posted. To sign in again you will need a new code by email."
          confirmLabel="Sign out"
          busyLabel="Signing out…"
          onConfirm={signOut}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          icon="trash-2"
          title="Delete your account?"
          body="All your stories and their photos are deleted with it, and this cannot be undone. Your batches and records stay on this phone."
          confirmLabel="Delete account"
          busyLabel="Deleting…"
          onConfirm={deleteAccount}
          onClose={close}
        />
      )}
    </>
  );
}
