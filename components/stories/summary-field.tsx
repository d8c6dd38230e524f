import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { SummaryFigures } from '@/components/stories/summary-figures';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SectionCard } from '@/components/ui/section-card';
import { SelectSheet } from '@/components/ui/select-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFarm } from '@/context/farm-context';
import type { DraftForm } from '@/hooks/use-draft-form';
import { longDate } from '@/lib/dates/format';
import { batchTitle } from '@/lib/farm/names';
import { batchAttachment, sharedSummary } from '@/lib/stories/draft';
import { compareText } from '@/lib/text';

interface SummaryFieldProps {
  form: DraftForm;
}

export function SummaryField({ form }: SummaryFieldProps): ReactElement {
  const [summary, shareRoi] = useWatch({ control: form.control, name: ['summary', 'shareRoi'] });
  const hatches = useFarm(({ batches }) => batches)
    .filter(({ outcome }) => outcome)
    .sort((a, b) => compareText(b.setDate, a.setDate));
  const [choosing, setChoosing] = useState(false);
  const shared = sharedSummary({ summary, shareRoi });

  function attach(batchId: string): void {
    const batch = hatches.find(({ id }) => id === batchId);
    if (!batch) return;
    const attachment = batchAttachment(batch);
    form.setValue('shareRoi', attachment.shareRoi);
    form.setValue('summary', attachment.summary);
    form.setValue('birdName', attachment.birdName, { shouldValidate: true });
  }

  if (shared) {
    return (
      <SectionCard
        title="Batch summary"
        subtitle="Readers see exactly these figures."
        trailing={
          <IconButton
            icon="x"
            label="Remove batch summary"
            onPress={() => form.setValue('summary', null)}
            className="-mr-2"
          />
        }
      >
        <SummaryFigures summary={shared} />
        {summary?.roi !== null && (
          <SwitchRow
            title="Share ROI"
            hint="Costs and sales always stay private."
            value={shareRoi}
            onChange={(value) => form.setValue('shareRoi', value)}
            className="p-0"
          />
        )}
      </SectionCard>
    );
  }
  return (
    <Field
      label="Batch summary"
      aside="Optional"
      hint={
        hatches.length > 0
          ? 'Shows eggs set, chicks hatched and the hatch rate.'
          : 'Once a batch has hatched, you can attach its results.'
      }
    >
      <Button
        label="Attach a batch"
        icon="chick"
        variant="outline"
        disabled={hatches.length === 0}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <SelectSheet
          label="Attach a batch"
          options={hatches.map((batch) => ({
            value: batch.id,
            label: batchTitle(batch),
            hint: `Set ${longDate(batch.setDate)} · ${batch.outcome?.hatched} of ${batch.eggsSet} hatched`,
          }))}
          value=""
          onChange={attach}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
