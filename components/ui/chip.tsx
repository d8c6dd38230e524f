import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Left out for a chip that acts, such as a suggestion. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, className, ...rest }: ChipProps): ReactElement {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={cn(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-3 active:opacity-70',
        selected ? 'border-primary bg-primary' : 'border-border bg-muted',
        className,
      )}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'on-tone' : 'foreground'} />}
      <Text variant="label" numberOfLines={1} className={cn('shrink', selected && 'text-on-tone')}>
        {label}
      </Text>
    </Pressable>
  );
}
