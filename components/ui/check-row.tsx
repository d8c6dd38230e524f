import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { rowLook, TitleRow } from '@/components/ui/title-row';
import { cn } from '@/lib/class-names';

interface CheckRowProps {
  title: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A badge or figure, not a control. */
  trailing?: ReactNode;
  disabled?: boolean;
  className?: string;
}

export function CheckRow({
  title,
  hint,
  value,
  onChange,
  trailing,
  disabled,
  className,
}: CheckRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn(rowLook, 'active:bg-muted', disabled && 'opacity-50', className)}
    >
      <View
        className={cn(
          'h-6 w-6 items-center justify-center rounded-lg border-2',
          value ? 'border-primary bg-primary' : 'border-input bg-card',
        )}
      >
        {value && <Icon name="check" size={16} tone="on-tone" />}
      </View>
      <TitleRow title={title} hint={hint} />
      {trailing}
    </Pressable>
  );
}
