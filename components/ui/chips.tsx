import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { PickerProps } from '@/components/ui/option';
import { cn } from '@/lib/class-names';

interface ChipsProps<Value extends string> extends PickerProps<Value> {
  /** Wraps onto further lines. Otherwise the chips scroll sideways, through the screen's gutter. */
  wrap?: boolean;
}

export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap = false,
  className,
}: ChipsProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row gap-2', wrap ? ['flex-wrap', className] : 'px-4')}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return group;
  return (
    <View className={cn('-mx-4', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {group}
      </ScrollView>
    </View>
  );
}
