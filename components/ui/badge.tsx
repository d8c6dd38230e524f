import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

const shapes = { pill: 'rounded-full px-2.5', tag: 'rounded-md px-1.5' };

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A pill for a status, a tag for a breed. */
  variant?: keyof typeof shapes;
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  variant = 'pill',
  className,
}: BadgeProps): ReactElement {
  return (
    // The outer row keeps the badge as wide as its words in a column, and centred in a row.
    <View className={cn('max-w-full flex-row', className)}>
      <View
        className={cn(
          'shrink flex-row items-center gap-1 border py-0.5',
          shapes[variant],
          toneTint[tone],
        )}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="caption" tone={tone} numberOfLines={1} className="shrink font-bold">
          {label}
        </Text>
      </View>
    </View>
  );
}
