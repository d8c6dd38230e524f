import { useNavigation } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Action } from '@/components/ui/option';
import { Text } from '@/components/ui/text';
import { useToday } from '@/context/today-context';
import { waitingAdvice } from '@/lib/outcomes/standing';
import type { Batch } from '@/lib/records/batch';
import type { BatchTab } from '@/lib/routes';
import type { BatchStatus } from '@/lib/schedule/status';

const CandlingSheet = lazy(() => import('@/components/candlings/candling-sheet'));
const OutcomeSheet = lazy(() => import('@/components/outcomes/outcome-sheet'));
const ReadingSheet = lazy(() => import('@/components/readings/reading-sheet'));

type Step = 'reading' | 'candling' | 'outcome' | 'report';

/** What to keep under the thumb on this tab, with the main one last. */
export function stepsAtHand(tab: BatchTab, status: BatchStatus): Step[] {
  if (status === 'planned' || tab === 'money' || tab === 'actions') return [];
  if (tab === 'candling') return ['candling'];
  if (status === 'hatching') return ['reading', 'outcome'];
  if (tab === 'log' || status === 'incubating' || status === 'lockdown') return ['reading'];
  return status === 'abandoned' ? [] : ['report'];
}

interface BatchFooterProps {
  batch: Batch;
  steps: Step[];
}

export function BatchFooter({ batch, steps }: BatchFooterProps): ReactElement {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<Step | null>(null);
  const advice = waitingAdvice(batch, useToday());
  const close = (): void => setSheet(null);
  const actions: Record<Step, Action> = {
    reading: { label: 'Log reading', icon: 'thermometer', onPress: () => setSheet('reading') },
    candling: { label: 'Record candling', icon: 'sun', onPress: () => setSheet('candling') },
    outcome: { label: 'Record hatch', onPress: () => setSheet('outcome') },
    report: {
      label: 'View report',
      icon: 'file-text',
      onPress: () => navigation.navigate('Report', { batchId: batch.id }),
    },
  };
  return (
    <>
      {advice && steps.includes('outcome') ? (
        <Text variant="small" tone="warning" className="text-center font-semibold">
          {advice}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {steps.map((step) => (
          <Button
            key={step}
            {...actions[step]}
            icon={steps.length === 1 ? actions[step].icon : undefined}
            variant={step === steps.at(-1) ? 'primary' : 'outline'}
            className="grow"
          />
        ))}
      </View>
      <Suspense>
        {sheet === 'reading' && <ReadingSheet batches={[batch]} onClose={close} />}
        {sheet === 'candling' && <CandlingSheet batch={batch} onClose={close} />}
        {sheet === 'outcome' && <OutcomeSheet batch={batch} onClose={close} />}
      </Suspense>
    </>
  );
}
