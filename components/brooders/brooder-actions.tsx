import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import BrooderSheet from '@/components/brooders/brooder-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useFarmStore } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { updateBrooder, withoutRecord } from '@/lib/farm/edits';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';

const END = {
  icon: 'flag',
  label: 'End brooding',
  body: 'The daily checks stop, and these chicks move to Finished. You can resume later.',
} as const;
const RESUME = {
  icon: 'rotate-ccw',
  label: 'Resume brooding',
  body: 'These chicks move back to Brooding, with any daily checks that are left.',
} as const;

interface BrooderActionsProps {
  brooder: Brooder;
  batch?: Batch;
}

export function BrooderActions({ brooder, batch }: BrooderActionsProps): ReactElement {
  const store = useFarmStore();
  const today = useToday();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'edit' | 'switch' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const { icon, label, body } = brooder.endedOn ? RESUME : END;

  function endOrResume(): Promise<void> {
    const endedOn = brooder.endedOn ? undefined : today;
    return store.change((farm) => updateBrooder(farm, brooder.id, () => ({ endedOn })));
  }

  async function remove(): Promise<void> {
    await store.change((farm) => ({ ...farm, brooders: withoutRecord(farm.brooders, brooder.id) }));
    navigation.goBack();
  }

  return (
    <>
      <RowGroup title="Actions" icon="sliders">
        {batch && (
          <ListRow
            icon="file-text"
            title="View report"
            onPress={() => navigation.navigate('Report', { batchId: batch.id })}
          />
        )}
        {batch && (
          <ListRow
            icon="credit-card"
            tone="warning"
            title="Costs and sales"
            hint="Opens the batch"
            onPress={() => navigation.navigate('Batch', { batchId: batch.id, tab: 'money' })}
          />
        )}
        <ListRow icon="edit-2" title="Edit brooder" onPress={() => setSheet('edit')} />
        <ListRow icon={icon} title={label} onPress={() => setSheet('switch')} />
        <ListRow icon="trash-2" title="Delete brooder" danger onPress={() => setSheet('delete')} />
      </RowGroup>
      {sheet === 'edit' && <BrooderSheet brooder={brooder} batch={batch} onClose={close} />}
      {sheet === 'switch' && (
        <ConfirmSheet
          icon={icon}
          tone="primary"
          title={`${label}?`}
          body={body}
          confirmLabel={label}
          onConfirm={endOrResume}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          icon="trash-2"
          title="Delete brooder?"
          body={`Its losses and checks go with it${batch ? ', and the batch stays' : ''}. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
