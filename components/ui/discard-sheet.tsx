import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ConfirmSheet
      title="Discard changes?"
      body="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
