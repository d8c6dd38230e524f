import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BatchProgress } from '@/components/batches/batch-progress';
import { EVENT_LOOKS } from '@/components/batches/event-looks';
import { FigureBox } from '@/components/ui/figure-box';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { nextEvent } from '@/lib/batches/next-event';
import { shortDate } from '@/lib/dates/format';
import { eggsLeft } from '@/lib/hatch/counts';
import type { Batch } from '@/lib/records/batch';
import { planOf, targetsOn } from '@/lib/schedule/plan';
import { hatchWindow } from '@/lib/schedule/status';

interface RunningFiguresProps {
  batch: Batch;
}

export function RunningFigures({ batch }: RunningFiguresProps): ReactElement {
  const today = useToday();
  const format = useFormat();
  const plan = planOf(batch);
  const targets = targetsOn(plan, today);
  const next = nextEvent(batch, today);
  const { icon, tone } = EVENT_LOOKS[next.kind];
  const left = eggsLeft(batch);

  return (
    <>
      <View className="-mt-1.5 gap-1.5">
        <BatchProgress batch={batch} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} size={14} tone={tone} />
            <Text variant="label" tone={tone}>
              {next.text}
            </Text>
          </View>
          <Text variant="caption">
            Set {shortDate(batch.setDate)} · Due {hatchWindow(plan)}
          </Text>
        </View>
      </View>
      <TileGrid>
        <FigureBox
          label="Eggs"
          tone="primary"
          value={format.count(left)}
          unit={left < batch.eggsSet ? `of ${format.count(batch.eggsSet)}` : undefined}
        />
        <FigureBox
          label="Target"
          tone="warning"
          value={format.degrees(targets.tempC)}
          unit={format.unitSign}
        />
        <FigureBox label="Humidity" tone="info" value={targets.humidity} unit="%" />
      </TileGrid>
    </>
  );
}
