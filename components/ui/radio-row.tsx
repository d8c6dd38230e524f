import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option';
import { rowLook, TitleRow } from '@/components/ui/title-row';
import { cn } from '@/lib/class-names';

interface RadioRowProps {
  option: Option;
  selected: boolean;
  onPress: () => void;
  className?: string;
}

export function RadioRow({ option, selected, onPress, className }: RadioRowProps): ReactElement {
  const { label, hint, icon, leading } = option;
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      className={cn(
        rowLook,
        'rounded-2xl border px-3 active:opacity-70',
        selected ? 'border-primary bg-primary-tint/10' : 'border-border bg-card',
        className,
      )}
    >
      <TitleRow
        title={label}
        hint={hint}
        icon={icon}
        leading={leading}
        tone={selected ? 'primary' : 'neutral'}
      />
      <Icon name={selected ? 'check-circle' : 'circle'} tone={selected ? 'primary' : 'input'} />
    </Pressable>
  );
}
