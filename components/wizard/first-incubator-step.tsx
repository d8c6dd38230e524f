import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CautionList } from '@/components/birds/caution-list';
import { IncubatorFields } from '@/components/incubators/incubator-fields';
import type { IncubatorEditor } from '@/components/incubators/use-incubator-form';
import { SaveButton } from '@/components/ui/save-button';
import { Text } from '@/components/ui/text';
import type { BatchEditor } from '@/components/wizard/use-batch-editor';
import { type StepProps, WizardFrame } from '@/components/wizard/wizard-frame';
import { chosenBird } from '@/lib/batches/draft';
import { typeCaution } from '@/lib/birds/cautions';
import type { IncubatorEntry } from '@/lib/incubators/incubator-form';

interface FirstIncubatorStepProps extends StepProps {
  editor: BatchEditor;
  incubatorEditor: IncubatorEditor;
}

/** The second step for a keeper with no incubator yet. */
export function FirstIncubatorStep({
  editor,
  incubatorEditor: { form, save },
  ...steps
}: FirstIncubatorStepProps): ReactElement {
  const { type } = useWatch({ control: form.control, name: 'setup' });
  const bird = chosenBird(editor.values.birdId, editor.context);

  async function add(entry: IncubatorEntry): Promise<void> {
    editor.chooseIncubator(await save(entry));
    steps.onStep('Eggs');
  }

  return (
    <WizardFrame
      {...steps}
      step="Incubator"
      question="Add your incubator"
      footer={<SaveButton label="Next" onSave={form.handleSubmit(add)} />}
    >
      <Text variant="muted">Describe it once, and it is ready for every batch after this one.</Text>
      <IncubatorFields control={form.control} />
      <CautionList cautions={[bird && typeCaution(bird, type)]} />
    </WizardFrame>
  );
}
