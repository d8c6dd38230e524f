import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { useFarm, useFarmStore } from '@/context/farm-context';
import { isBirdUsed, removeBird } from '@/lib/birds/catalogue';
import type { Bird } from '@/lib/records/bird';

interface DeleteBirdButtonProps {
  bird: Bird;
  onDeleted: () => void;
}

export function DeleteBirdButton({ bird, onDeleted }: DeleteBirdButtonProps): ReactElement {
  const store = useFarmStore();
  const used = useFarm((farm) => isBirdUsed(farm, bird.id));
  const [asking, setAsking] = useState(false);

  if (used) {
    return (
      <Text variant="muted" className="text-center">
        A batch or brooder uses this bird, so it cannot be deleted.
      </Text>
    );
  }
  return (
    <>
      <Button
        label="Delete bird"
        icon="trash-2"
        variant="danger-soft"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          icon="trash-2"
          title={`Delete ${bird.name}?`}
          body="Its figures will be lost. No batch uses it."
          confirmLabel="Delete"
          onConfirm={() => store.change((farm) => removeBird(farm, bird.id)).then(onDeleted)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
