import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { PickerProps } from '@/components/ui/option';
import { MODEST_GROWTH, Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

interface SegmentsProps<Value extends string> extends PickerProps<Value> {
  /** Tabs switch what is shown below; radios set a value, such as the unit. */
  role?: 'tab' | 'radio';
}

/** Segments share the line by the length of their labels, and wrap when text is enlarged. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  className,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={cn('flex-row flex-wrap rounded-2xl bg-muted p-1', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'primary' : 'neutral';
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-11 min-w-11 grow flex-row items-center justify-center gap-1.5 rounded-xl border px-1 active:opacity-70',
              selected ? 'border-input/60 bg-card' : 'border-muted bg-muted',
            )}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text
              variant="label"
              maxFontSizeMultiplier={MODEST_GROWTH}
              tone={selected ? undefined : tone}
              className="text-[13px]"
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text
                variant="caption"
                maxFontSizeMultiplier={MODEST_GROWTH}
                tone={tone}
                className="font-bold"
              >
                {option.count}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
