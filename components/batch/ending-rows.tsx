import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EndDateSheet } from '@/components/ui/end-date-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { notify } from '@/components/ui/toast';
import { useFarm, useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { removeBatches } from '@/lib/farm/edits';
import { batchTitle } from '@/lib/farm/names';
import { catchUpNote } from '@/lib/incubators/wording';
import { abandonBatch, resumeBatch } from '@/lib/outcomes/endings';
import type { Batch } from '@/lib/records/batch';
import { isRunning } from '@/lib/schedule/status';

interface EndingRowsProps {
  batch: Batch;
}

export function EndingRows({ batch }: EndingRowsProps): ReactElement {
  const store = useFarmStore();
  const format = useFormat();
  const incubators = useFarm((farm) => farm.incubators);
  const navigation = useNavigation();
  const [question, setQuestion] = useState<'abandon' | 'resume' | 'delete' | null>(null);
  const asking = { subtitle: batchTitle(batch), onClose: () => setQuestion(null) };

  async function remove(): Promise<void> {
    await store.change((farm) => removeBatches(farm, [batch.id]));
    navigation.navigate('Tabs', undefined, { pop: true });
    notify.success('Batch deleted');
  }

  return (
    <>
      <RowGroup title="End" icon="flag">
        {isRunning(batch) && (
          <ListRow
            icon="slash"
            tone="neutral"
            title="Abandon batch"
            hint="Stop early and keep its records"
            onPress={() => setQuestion('abandon')}
          />
        )}
        {batch.abandonedOn !== undefined && (
          <ListRow
            icon="rotate-ccw"
            title="Resume batch"
            hint="Undo abandoning, and be reminded again"
            onPress={() => setQuestion('resume')}
          />
        )}
        <ListRow icon="trash-2" danger title="Delete batch" onPress={() => setQuestion('delete')} />
      </RowGroup>
      {question === 'abandon' && (
        <EndDateSheet
          {...asking}
          startDate={batch.setDate}
          icon="slash"
          title="Abandon this batch?"
          body="Its reminders stop and it moves to Finished. Its records and costs are kept, and you can resume it later."
          confirmLabel="Abandon"
          onConfirm={(date) => store.change((farm) => abandonBatch(farm, batch.id, date))}
        />
      )}
      {question === 'resume' && (
        <ConfirmSheet
          {...asking}
          icon="rotate-ccw"
          tone="primary"
          title="Resume this batch?"
          body={`It goes back to Active, with its reminders.${catchUpNote(batch, incubators, format)}`}
          confirmLabel="Resume"
          onConfirm={() => store.change((farm) => resumeBatch(farm, batch.id))}
        />
      )}
      {question === 'delete' && (
        <ConfirmSheet
          {...asking}
          icon="trash-2"
          title="Delete this batch?"
          body="Its readings, weights, candlings, outcome, money, brooder and reminders are deleted with it. This cannot be undone."
          confirmLabel="Delete"
          busyLabel="Deleting…"
          onConfirm={remove}
        />
      )}
    </>
  );
}
