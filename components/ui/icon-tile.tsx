import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

const sizes = {
  sm: { box: 'h-8 w-8 rounded-full', icon: 16 },
  md: { box: 'h-10 w-10 rounded-xl', icon: 20 },
  lg: { box: 'h-12 w-12 rounded-2xl', icon: 24 },
  xl: { box: 'h-16 w-16 rounded-full', icon: 30 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
  className?: string;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'md',
  className,
}: IconTileProps): ReactElement {
  return (
    <View className={cn('items-center justify-center', sizes[size].box, toneTint[tone], className)}>
      <Icon name={icon} size={sizes[size].icon} tone={tone} />
    </View>
  );
}
