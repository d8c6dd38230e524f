import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Puts the icon on a tinted tile. */
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  className,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl active:bg-muted',
        tone && toneTint[tone],
        rest.disabled && 'opacity-50',
        className,
      )}
      {...rest}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}
