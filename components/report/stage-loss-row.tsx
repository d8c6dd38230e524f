import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { toneFill } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { useFormat } from '@/context/format-context';
import { cn } from '@/lib/class-names';
import {
  bandText,
  lossShareText,
  type StageLoss,
  type Standing,
  STANDING_NAMES,
} from '@/lib/report/stages';

const TONES: Record<Standing, Tone> = {
  usual: 'primary',
  unknown: 'neutral',
  chance: 'neutral',
  high: 'danger',
};

interface StageLossRowProps {
  loss: StageLoss;
  /** The percentage at the end of the bar. */
  scale: number;
}

export function StageLossRow({ loss, scale }: StageLossRowProps): ReactElement {
  const format = useFormat();
  const { name, lost, usual, standing } = loss;
  const along = (percent: number): `${number}%` => `${(percent / scale) * 100}%`;
  return (
    <View role="group" aria-label={`${name} losses`} className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {name}
        </Text>
        <Badge label={STANDING_NAMES[standing]} tone={TONES[standing]} />
      </View>
      <View aria-hidden className="h-2 justify-center rounded-full bg-muted">
        <View
          className={cn('h-2 rounded-full', toneFill[TONES[standing]])}
          style={{ width: along(lost.percent ?? 0) }}
        />
        <View
          className="absolute h-3.5 w-0.5 rounded-full bg-foreground"
          style={{ left: along(usual[1]) }}
        />
      </View>
      <Text variant="caption">
        {format.count(lost.part)} lost, {lossShareText(loss, format)} · usual {bandText(usual)}
      </Text>
    </View>
  );
}
