import type { ReactElement } from 'react';

import { IncubatorFields } from '@/components/incubators/incubator-fields';
import { useIncubatorForm } from '@/components/incubators/use-incubator-form';
import { FormSheet } from '@/components/ui/form-sheet';
import type { Incubator } from '@/lib/records/incubator';

interface IncubatorSheetProps {
  /** Left out to add one. */
  incubator?: Incubator;
  onSaved?: (incubator: Incubator) => void;
  onClose: () => void;
}

export function IncubatorSheet({ incubator, onSaved, onClose }: IncubatorSheetProps): ReactElement {
  const { form, save } = useIncubatorForm(incubator);
  return (
    <FormSheet
      title={incubator ? 'Edit incubator' : 'New incubator'}
      icon="box"
      form={form}
      submitLabel="Save incubator"
      onSubmit={(entry) => save(entry).then(onSaved)}
      onClose={onClose}
    >
      <IncubatorFields control={form.control} incubator={incubator} />
    </FormSheet>
  );
}
