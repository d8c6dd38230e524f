import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { IconButton } from '@/components/ui/icon-button';
import { cn } from '@/lib/class-names';

const STEPS = ['Bird', 'Incubator', 'Eggs', 'Review', 'Save'] as const;
export type Step = (typeof STEPS)[number];

export interface StepProps {
  onStep: (step: Step) => void;
  onClose: () => void;
}

interface WizardFrameProps extends StepProps {
  step: Step;
  /** What this step asks. */
  question: string;
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function WizardFrame({
  step,
  question,
  toolbar,
  footer,
  onStep,
  onClose,
  children,
}: WizardFrameProps): ReactElement {
  const reached = STEPS.indexOf(step);
  const previous = STEPS[reached - 1];

  // Android's Back goes back a step, as the arrow does.
  useFocusEffect(() => {
    if (!previous || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onStep(previous);
      return true;
    });
    return () => listener.remove();
  });

  return (
    <Screen
      title="New batch"
      subtitle={`Step ${reached + 1} of ${STEPS.length} · ${question}`}
      onBack={previous && (() => onStep(previous))}
      right={
        previous && (
          <IconButton icon="x" label="Cancel new batch" onPress={onClose} className="-mr-2.5" />
        )
      }
      footer={footer}
      toolbar={
        <>
          <View aria-hidden className="flex-row gap-1.5">
            {STEPS.map((name, index) => (
              <View key={name} className="flex-1 gap-1">
                <View
                  className={cn(
                    'h-1.5 rounded-full',
                    index <= reached ? 'bg-primary' : 'bg-border',
                  )}
                />
                <Text
                  variant="caption"
                  tone={index === reached ? 'primary' : undefined}
                  maxFontSizeMultiplier={1.2}
                  className="-mx-2 text-center font-bold"
                >
                  {name}
                </Text>
              </View>
            ))}
          </View>
          {toolbar}
        </>
      }
    >
      {children}
    </Screen>
  );
}
