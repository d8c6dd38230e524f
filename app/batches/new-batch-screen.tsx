import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useIncubatorForm } from '@/components/incubators/use-incubator-form';
import { Button } from '@/components/ui/button';
import { DiscardSheet } from '@/components/ui/discard-sheet';
import { BirdStep } from '@/components/wizard/bird-step';
import { EggFields } from '@/components/wizard/egg-fields';
import { FirstIncubatorStep } from '@/components/wizard/first-incubator-step';
import { MachineFields } from '@/components/wizard/machine-fields';
import { ReviewStep } from '@/components/wizard/review-step';
import { useBatchEditor } from '@/components/wizard/use-batch-editor';
import { type Step, WizardFrame } from '@/components/wizard/wizard-frame';
import { useBatch } from '@/hooks/use-batch';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { blankValues, repeatValues } from '@/lib/batches/draft';
import type { RouteProps } from '@/lib/routes';

export default function NewBatchScreen({ route }: Partial<RouteProps<'NewBatch'>>): ReactElement {
  const navigation = useNavigation();
  const repeated = useBatch(route?.params?.repeatOf);
  const editor = useBatchEditor((context) =>
    repeated ? repeatValues(repeated, context) : blankValues(context),
  );
  const { draft, values } = editor;
  const [step, setStep] = useState<Step>(() => {
    if (!repeated) return 'Bird';
    return repeated.incubator.id === values.incubatorId ? 'Review' : 'Incubator';
  });
  const incubatorEditor = useIncubatorForm();
  const { isDirty: incubatorTyped } = useFormState({ control: incubatorEditor.form.control });
  const guard = useDiscardGuard(incubatorTyped || editor.changed.some((name) => name !== 'birdId'));
  const steps = { onStep: setStep, onClose: () => navigation.goBack() };

  function openSaved(batchId: string): void {
    guard.release();
    navigation.dispatch(StackActions.replace('Batch', { batchId }));
  }

  function currentStep(): ReactElement {
    if (step === 'Bird') return <BirdStep {...steps} editor={editor} />;
    if (!draft) {
      return <FirstIncubatorStep {...steps} editor={editor} incubatorEditor={incubatorEditor} />;
    }
    if (step === 'Incubator') {
      const footer = <Button label="Next" size="lg" onPress={() => setStep('Eggs')} />;
      return (
        <WizardFrame key={step} {...steps} step={step} question="Which incubator?" footer={footer}>
          <MachineFields editor={editor} draft={draft} />
        </WizardFrame>
      );
    }
    if (step === 'Eggs') {
      const next = editor.form.handleSubmit(() => setStep('Review'));
      const footer = <Button label="Next" size="lg" onPress={() => void next()} />;
      return (
        <WizardFrame
          key={step}
          {...steps}
          step={step}
          question="How many, and when?"
          footer={footer}
        >
          <EggFields editor={editor} draft={draft} />
        </WizardFrame>
      );
    }
    return <ReviewStep {...steps} editor={editor} draft={draft} onSaved={openSaved} />;
  }

  return (
    <>
      {currentStep()}
      {guard.question && <DiscardSheet {...guard.question} />}
    </>
  );
}
