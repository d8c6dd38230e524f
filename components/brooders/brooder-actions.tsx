import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import BrooderSheet from '@/components/brooders/brooder-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EndDateSheet } from '@/components/ui/end-date-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { notify } from '@/components/ui/toast';
import { useFarmStore } from '@/context/farm-context';
import type { CalendarDate } from '@/lib/dates/calendar';
import { updateBrooder, withoutRecord } from '@/lib/farm/edits';
import type { Batch } from '@/lib/records/batch';
import type { Brooder } from '@/lib/records/brooder';

interface BrooderActionsProps {
  brooder: Brooder;
  batch?: Batch;
}

export function BrooderActions({ brooder, batch }: BrooderActionsProps): ReactElement {
  const store = useFarmStore();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'edit' | 'end' | 'delete' | null>(null);
  const close = (): void => setSheet(null);

  function setEnd(endedOn: CalendarDate | undefined): Promise<void> {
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
        {brooder.endedOn ? (
          <ListRow
            icon="rotate-ccw"
            title="Resume brooding"
            onPress={() => void setEnd(undefined).catch(notify.failure)}
          />
        ) : (
          <ListRow icon="flag" title="End brooding" onPress={() => setSheet('end')} />
        )}
        <ListRow icon="trash-2" title="Delete brooder" danger onPress={() => setSheet('delete')} />
      </RowGroup>
      {sheet === 'edit' && <BrooderSheet brooder={brooder} batch={batch} onClose={close} />}
      {sheet === 'end' && (
        <EndDateSheet
          icon="flag"
          tone="primary"
          title="End brooding?"
          body="The daily checks stop, and these chicks move to Finished. You can resume later."
          confirmLabel="End brooding"
          startDate={brooder.startDate}
          onConfirm={setEnd}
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
