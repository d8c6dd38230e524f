import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/context/theme-context';

interface MetricTileProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
}

/** Holds two tiles, which bring the gap between them so that their halves are exact. */
export function MetricPair({ children }: { children: ReactNode }): ReactElement {
  return <View className="-m-1.5 flex-row flex-wrap">{children}</View>;
}

/** A figure too long for half the line takes a whole one. */
export function MetricTile({
  label,
  value,
  icon,
  tone = 'primary',
}: MetricTileProps): ReactElement {
  const stripe = usePalette()[`${tone}-tint`];
  return (
    <View className="min-w-[49.9%] max-w-full grow p-1.5">
      <Card role="group" aria-label={label} className="grow gap-1 overflow-hidden p-3 pl-4">
        <View className="absolute bottom-0 left-0 top-0 w-1" style={{ backgroundColor: stripe }} />
        <View className="flex-row items-center justify-between gap-1">
          <Text variant="overline" className="shrink">
            {label}
          </Text>
          <IconTile icon={icon} tone={tone} size="sm" />
        </View>
        <Text variant="figure" className="text-xl">
          {value}
        </Text>
      </Card>
    </View>
  );
}
