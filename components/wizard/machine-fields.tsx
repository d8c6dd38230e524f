import { type ReactElement, useState } from 'react';

import { CautionList } from '@/components/birds/caution-list';
import { IncubatorSheet } from '@/components/incubators/incubator-sheet';
import { SetupField } from '@/components/incubators/setup-field';
import { TYPE_LOOKS } from '@/components/incubators/type-looks';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import { Select } from '@/components/ui/select';
import type { DraftProps } from '@/components/wizard/use-batch-editor';
import { type DraftContext, NO_HATCHER } from '@/lib/batches/draft';
import { typeCaution } from '@/lib/birds/cautions';
import { usesMachine } from '@/lib/incubators/machines';
import { eggsOn, staysIn } from '@/lib/incubators/occupancy';
import { placesText } from '@/lib/incubators/wording';
import type { Incubator } from '@/lib/records/incubator';
import { isRunning } from '@/lib/schedule/status';

// With more, the type to confirm would be pushed off the screen.
const MOST_AS_CARDS = 3;

const SAME_MACHINE: Option = { value: NO_HATCHER, label: 'Same incubator', icon: 'egg' };

function machineOption({ id, name, type, capacity }: Incubator, context: DraftContext): Option {
  const { farm, format, today } = context;
  const eggs = eggsOn(staysIn(farm.batches, id, today), today);
  return {
    value: id,
    label: name,
    icon: TYPE_LOOKS[type].icon,
    hint: `Holds ${format.count(capacity)} · ${placesText(capacity, eggs, format)} today`,
  };
}

/** The incubator, its type and the hatcher. */
export function MachineFields({ editor, draft }: DraftProps): ReactElement {
  const [adding, setAdding] = useState(false);
  const { farm, original } = editor.context;
  const machines = farm.incubators.filter(
    ({ id, archived }) => !archived || (original && usesMachine(original, id)),
  );
  const options = machines.map((machine) => machineOption(machine, editor.context));
  const picker = {
    label: 'Incubator',
    options,
    value: draft.incubator.id,
    onChange: (chosenId: string) => {
      const chosen = machines.find(({ id }) => id === chosenId);
      if (chosen && chosenId !== draft.incubator.id) editor.chooseIncubator(chosen);
    },
  };

  return (
    <>
      <Field label="Incubator">
        {original || options.length > MOST_AS_CARDS ? (
          <Select {...picker} />
        ) : (
          <Choice variant="cards" {...picker} />
        )}
        <Button
          label="Add incubator"
          icon="plus"
          variant="ghost"
          size="sm"
          onPress={() => setAdding(true)}
          className="-mb-3 -ml-3 -mt-1 self-start"
        />
      </Field>
      <SetupField
        control={editor.form.control}
        name="setup"
        label={original ? 'Type' : 'Confirm its type'}
        incubator={isRunning(draft) ? machines.find(({ id }) => id === picker.value) : undefined}
        exceptBatchId={original?.id}
      />
      <CautionList cautions={[typeCaution(draft.bird, draft.incubator.type)]} />
      {options.length > 1 && (
        <Field
          label="Hatcher"
          aside="Optional"
          hint="A second machine that the eggs move to at lockdown."
        >
          <Select
            label="Hatcher"
            options={[SAME_MACHINE, ...options.filter(({ value }) => value !== picker.value)]}
            value={draft.hatcher?.id ?? NO_HATCHER}
            onChange={(hatcherId) => editor.update({ hatcherId })}
          />
        </Field>
      )}
      {adding && (
        <IncubatorSheet onSaved={editor.chooseIncubator} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
