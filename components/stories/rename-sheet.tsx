import type { ReactElement } from 'react';

import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useCommunity } from '@/context/community-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { type Account, profileSchema, STORY_LIMITS } from '@/lib/stories/contract';

interface RenameSheetProps {
  account: Account;
  onClose: () => void;
}

export function RenameSheet({ account, onClose }: RenameSheetProps): ReactElement {
  const { session, queryClient } = useCommunity();
  const form = useSchemaForm(profileSchema, { displayName: account.displayName });

  async function save({ displayName }: Pick<Account, 'displayName'>): Promise<void> {
    await session.rename(displayName);
    void queryClient.invalidateQueries({ queryKey: ['lists'] });
  }

  return (
    <FormSheet
      title="Change your name"
      icon="user"
      form={form}
      submitLabel="Save name"
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Shown on all your stories, old and new."
        counter={STORY_LIMITS.displayName.max}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
