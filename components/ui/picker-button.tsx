import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { fieldBox } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

interface PickerButtonProps {
  label: string;
  /** What has been picked, in words. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  leading?: ReactNode;
  invalid?: boolean;
  onPress: () => void;
  className?: string;
}

/** Looks like a field, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  leading,
  invalid,
  onPress,
  className,
}: PickerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text || placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={cn(
        fieldBox,
        'gap-2 px-3 py-1.5 active:bg-muted',
        invalid && 'border-danger',
        className,
      )}
    >
      {leading}
      <Text className={cn('shrink grow', !text && 'text-muted-foreground')}>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={18} tone="muted-foreground" />
    </Pressable>
  );
}
