import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/context/theme-context';

const DIGIT_WIDTH = 11;
const SIDE_PADDING = 30;

interface MetricTileProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
}

/** Two to a line in a TileGrid. A figure too long for half the line takes a whole one. */
export function MetricTile({
  label,
  value,
  icon,
  tone = 'primary',
}: MetricTileProps): ReactElement {
  const stripe = usePalette()[`${tone}-tint`];
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      role="group"
      aria-label={label}
      className="grow basis-2/5 gap-1 overflow-hidden p-3 pl-4"
      style={{ minWidth: value.length * DIGIT_WIDTH * fontScale + SIDE_PADDING }}
    >
      <View className="absolute bottom-0 left-0 top-0 w-1" style={{ backgroundColor: stripe }} />
      <View className="flex-row items-center gap-1">
        <Text variant="overline" className="flex-1">
          {label}
        </Text>
        <IconTile icon={icon} tone={tone} size="sm" />
      </View>
      <Text variant="figure" className="text-xl">
        {value}
      </Text>
    </Card>
  );
}
