import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberField } from '@/components/ui/number-field';
import { TextField } from '@/components/ui/text-field';
import { useFarmStore } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { useServices } from '@/context/services-context';
import { useToday } from '@/context/today-context';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { lossForm } from '@/lib/brooders/brooder-forms';
import { updateBrooder, withoutRecord, withRecord } from '@/lib/farm/edits';
import type { Brooder, Loss } from '@/lib/records/brooder';

interface LossSheetProps {
  brooder: Brooder;
  loss?: Loss;
  onClose: () => void;
}

export function LossSheet({ brooder, loss, onClose }: LossSheetProps): ReactElement {
  const store = useFarmStore();
  const format = useFormat();
  const today = useToday();
  const { newId } = useServices();
  const [id] = useState(() => loss?.id ?? newId());
  const lastDay = brooder.endedOn ?? today;
  const form = useSchemaForm(lossForm(format, brooder, id), {
    count: format.fieldText(loss?.count ?? 1),
    date: loss?.date ?? lastDay,
    note: loss?.note ?? '',
  });

  function change(edit: (losses: Loss[]) => Loss[]): Promise<void> {
    return store.change((farm) =>
      updateBrooder(farm, brooder.id, ({ losses }) => ({ losses: edit(losses) })),
    );
  }

  return (
    <FormSheet
      form={form}
      icon="heart"
      tone="danger"
      title={loss ? 'Edit loss' : 'Record a loss'}
      subtitle={brooder.name}
      submitLabel="Save loss"
      onSubmit={(draft) => change((losses) => withRecord(losses, { id, ...draft }))}
      onDelete={loss && (() => change((losses) => withoutRecord(losses, id)))}
      deleteLabel="Delete loss"
      onClose={onClose}
    >
      <NumberField control={form.control} name="count" label="Chicks lost" whole />
      <DateField control={form.control} name="date" label="Date" max={lastDay} />
      <TextField control={form.control} name="note" label="Likely cause" optional />
    </FormSheet>
  );
}
