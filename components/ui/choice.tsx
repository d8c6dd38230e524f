import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chips } from '@/components/ui/chips';
import type { PickerProps } from '@/components/ui/option';
import { RadioRow } from '@/components/ui/radio-row';
import { Segments } from '@/components/ui/segments';
import { cn } from '@/lib/class-names';

export interface ChoiceProps<Value extends string> extends PickerProps<Value> {
  /** Cards show each option's hint. */
  variant?: 'chips' | 'cards' | 'segments';
}

/** One of a few options, all in view. */
export function Choice<Value extends string>({
  variant = 'chips',
  ...picker
}: ChoiceProps<Value>): ReactElement {
  if (variant === 'chips') return <Chips wrap {...picker} />;
  if (variant === 'segments') return <Segments role="radio" {...picker} />;
  return (
    <View role="radiogroup" aria-label={picker.label} className={cn('gap-2', picker.className)}>
      {picker.options.map((option) => (
        <RadioRow
          key={option.value}
          option={option}
          selected={option.value === picker.value}
          onPress={() => picker.onChange(option.value)}
        />
      ))}
    </View>
  );
}
