import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/choice-field';
import { DateField } from '@/components/ui/date-field';
import { ErrorState } from '@/components/ui/error-state';
import { FormSheet } from '@/components/ui/form-sheet';
import { Sheet } from '@/components/ui/sheet';
import { notify } from '@/components/ui/toast';
import { EggFields } from '@/components/weighings/egg-fields';
import { TrayFields } from '@/components/weighings/tray-fields';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useLog } from '@/hooks/use-logs';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { timeOf, toMoment } from '@/lib/dates/calendar';
import { withoutRecord, withRecord } from '@/lib/farm/edits';
import { batchTitle } from '@/lib/farm/names';
import { inTimeOrder } from '@/lib/readings/flagged';
import type { Batch } from '@/lib/records/batch';
import type { Weighing } from '@/lib/records/weighing';
import { weighingForm, weighingValues } from '@/lib/weighings/weighing-form';

const METHODS = [
  { value: 'tray', label: 'A whole tray' },
  { value: 'eggs', label: 'Numbered eggs' },
];

interface WeighingSheetProps {
  batch: Batch;
  /** The weighing to edit. */
  weighing?: Weighing;
  onClose: () => void;
}

function WeighingForm({
  batch,
  weighing,
  weighings,
  onClose,
}: WeighingSheetProps & { weighings: Weighing[] }): ReactElement {
  const store = useFarmStore();
  const { newId, now } = useServices();
  const [{ id, at }] = useState(() => weighing ?? { id: newId(), at: toMoment(now()) });
  const setting = {
    format: useFormat(),
    today: useToday(),
    batch,
    weighings,
    id,
    time: timeOf(at),
  };
  const form = useSchemaForm(weighingForm(setting), weighingValues(setting));
  const { control } = form;
  const Fields = useWatch({ control, name: 'method' }) === 'tray' ? TrayFields : EggFields;

  async function save(saved: Weighing): Promise<void> {
    await store.changeLogs('weighings', [batch.id], (all) => inTimeOrder(withRecord(all, saved)));
    notify.success('Weights saved');
  }

  return (
    <FormSheet
      form={form}
      icon="scales"
      tone="info"
      title={weighing ? 'Edit weighing' : 'Weigh eggs'}
      subtitle={batchTitle(batch)}
      submitLabel="Save weights"
      onSubmit={save}
      onDelete={
        weighing &&
        (() => store.changeLogs('weighings', [batch.id], (all) => withoutRecord(all, id)))
      }
      deleteLabel="Delete weighing"
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="method"
        label="What you weigh"
        variant="segments"
        options={METHODS}
      />
      <Fields control={control} setting={setting} />
      <DateField
        control={control}
        name="date"
        label="Date"
        min={batch.setDate}
        max={setting.today}
      />
    </FormSheet>
  );
}

/** The form starts from the earlier weighings, so it waits for them. */
export default function WeighingSheet(props: WeighingSheetProps): ReactElement | null {
  const { data, error, retry } = useLog('weighings', props.batch.id);
  if (data) return <WeighingForm {...props} weighings={data} />;
  return error ? (
    <Sheet title="Weigh eggs" onClose={props.onClose}>
      <ErrorState
        compact
        title="The earlier weights could not be opened"
        body={error}
        onRetry={retry}
      />
    </Sheet>
  ) : null;
}
