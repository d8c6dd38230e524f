import type { ReactElement } from 'react';

import { KeyDatesCard } from '@/components/batches/key-dates-card';
import { BirdMark } from '@/components/birds/bird-mark';
import { CautionList } from '@/components/birds/caution-list';
import { SetupChangeNotice } from '@/components/incubators/setup-change-notice';
import { TYPE_LOOKS } from '@/components/incubators/type-looks';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { TargetsCard } from '@/components/wizard/targets-card';
import { TurningCard } from '@/components/wizard/turning-card';
import type { DraftProps } from '@/components/wizard/use-batch-editor';
import { type StepProps, WizardFrame } from '@/components/wizard/wizard-frame';
import { useFormat } from '@/context/format-context';
import { useTask } from '@/hooks/use-task';
import { birdCautions, typeCaution } from '@/lib/birds/cautions';
import { weekdayDate } from '@/lib/dates/format';
import { batchTitle, incubatorName } from '@/lib/farm/names';
import { sharingWarnings } from '@/lib/incubators/warnings';
import { setupText } from '@/lib/incubators/wording';

interface ReviewStepProps extends StepProps, DraftProps {
  onSaved: (batchId: string) => void;
}

export function ReviewStep({ editor, draft, onSaved, ...steps }: ReviewStepProps): ReactElement {
  const format = useFormat();
  const { run, busy, error } = useTask();
  const { farm, today } = editor.context;
  const { bird, incubator, setDate } = draft;
  const { setup } = editor.values;
  const machine = farm.incubators.find(({ id }) => id === incubator.id);
  const cautions = birdCautions(bird);
  const save = editor.form.handleSubmit(
    (entry) => editor.save(entry).then(onSaved),
    // Everything that can be refused is on that step, beside its error.
    () => steps.onStep('Eggs'),
  );

  return (
    <WizardFrame
      {...steps}
      step={busy ? 'Save' : 'Review'}
      question="Check, then save"
      footer={
        <>
          <FailureBanner message={error} />
          <Button
            label="Save batch"
            icon="check"
            size="lg"
            busy={busy}
            busyLabel="Saving…"
            onPress={() => void run(save)}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          leading={<BirdMark group={bird.group} size={40} />}
          title={batchTitle(draft)}
          hint={`${format.counted(draft.eggsSet, 'egg')}, set ${setDate === today ? 'today' : weekdayDate(setDate)}`}
          onPress={() => steps.onStep('Eggs')}
        />
        <ListRow
          icon={TYPE_LOOKS[incubator.type].icon}
          tone="neutral"
          title={incubatorName(farm.incubators, incubator.id)}
          hint={setupText(incubator)}
          onPress={() => steps.onStep('Incubator')}
        />
      </RowGroup>
      {machine && (
        <SetupChangeNotice
          incubator={machine}
          setup={setup}
          onKeepTargets={(keepTargets) => editor.update({ setup: { ...setup, keepTargets } })}
        />
      )}
      <CautionList
        cautions={[
          typeCaution(bird, incubator.type),
          ...sharingWarnings(farm, draft, today),
          ...cautions.filter(({ tone }) => tone !== 'info'),
        ]}
      />
      <TargetsCard editor={editor} draft={draft} />
      {!incubator.autoTurn && <TurningCard editor={editor} />}
      <KeyDatesCard title="Schedule" source={draft} />
      <CautionList cautions={cautions.filter(({ tone }) => tone === 'info')} />
    </WizardFrame>
  );
}
