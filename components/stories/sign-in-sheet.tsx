import type { ReactElement } from 'react';

import { SignInButton } from '@/components/stories/sign-in-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface SignInSheetProps {
  title: string;
  onSignedIn?: () => void;
  onClose: () => void;
}

export function SignInSheet({ title, onSignedIn, onClose }: SignInSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      icon="user"
      onClose={onClose}
      footer={<SignInButton onSignedIn={onSignedIn} />}
    >
      <Text>
        We email you a code, so there is no password. Other keepers see only the name that you
        choose.
      </Text>
      <Text variant="muted">Your batches and records stay on this phone.</Text>
    </Sheet>
  );
}
