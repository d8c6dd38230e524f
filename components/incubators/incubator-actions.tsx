import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useFarm, useFarmStore } from '@/context/farm-context';
import { useTask } from '@/hooks/use-task';
import { removeIncubator, saveIncubator, usesMachine } from '@/lib/incubators/machines';
import type { Incubator } from '@/lib/records/incubator';

interface IncubatorActionsProps {
  incubator: Incubator;
}

export function IncubatorActions({ incubator }: IncubatorActionsProps): ReactElement {
  const { id, name, archived } = incubator;
  const navigation = useNavigation();
  const store = useFarmStore();
  const used = useFarm(({ batches }) => batches.some((batch) => usesMachine(batch, id)));
  const [deleting, setDeleting] = useState(false);
  const { run, error } = useTask();

  function toggleArchived(): Promise<void> {
    return store.change((farm) => saveIncubator(farm, { ...incubator, archived: !archived }));
  }

  async function remove(): Promise<void> {
    await store.change((farm) => removeIncubator(farm, id));
    navigation.goBack();
  }

  return (
    <>
      <FailureBanner message={error} />
      <RowGroup hint={used ? 'An incubator that has had batches cannot be deleted.' : undefined}>
        <ListRow
          icon={archived ? 'rotate-ccw' : 'archive'}
          tone="neutral"
          title={archived ? 'Use it again' : 'Archive incubator'}
          hint={archived ? 'Offer it for new batches' : 'Hide it when starting a batch'}
          onPress={() => void run(toggleArchived)}
        />
        {!used && (
          <ListRow
            danger
            icon="trash-2"
            title="Delete incubator"
            onPress={() => setDeleting(true)}
          />
        )}
      </RowGroup>
      {deleting && (
        <ConfirmSheet
          icon="trash-2"
          title={`Delete ${name}?`}
          body="No batch has used it, so no records are lost."
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
