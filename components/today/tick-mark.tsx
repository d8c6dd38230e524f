import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { cn } from '@/lib/class-names';

interface TickMarkProps {
  done: boolean;
  /** Shown until it is done. */
  icon?: IconName;
}

export function TickMark({ done, icon }: TickMarkProps): ReactElement {
  const shown = done ? 'check' : icon;
  return (
    <View
      className={cn(
        'h-7 w-7 items-center justify-center rounded-full border-2',
        done ? 'border-primary bg-primary' : 'border-input',
      )}
    >
      {shown && <Icon name={shown} size={16} tone={done ? 'on-tone' : 'muted-foreground'} />}
    </View>
  );
}
