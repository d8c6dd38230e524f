import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { EggLosses } from '@/components/weighings/egg-losses';
import { LossOutlook } from '@/components/weighings/loss-outlook';
import { useFormat } from '@/context/format-context';
import { dateOf, daysBetween } from '@/lib/dates/calendar';
import { inTimeOrder } from '@/lib/readings/flagged';
import { dayTitle } from '@/lib/readings/log-lines';
import type { Batch } from '@/lib/records/batch';
import type { Weighing } from '@/lib/records/weighing';
import { planOf } from '@/lib/schedule/plan';
import { counted } from '@/lib/text';
import { roundTo } from '@/lib/units/rounding';
import { eggsWeighed, netGrams } from '@/lib/weighings/loss';
import { weightOutlook } from '@/lib/weighings/outlook';

interface WeightsCardProps {
  batch: Batch;
  weighings: readonly Weighing[];
  /** With a weighing to edit it, and without to add one. */
  onWeigh: (weighing?: Weighing) => void;
}

export function WeightsCard({ batch, weighings, onWeigh }: WeightsCardProps): ReactElement {
  const { fieldText } = useFormat();
  const outlook = weightOutlook(batch, weighings);
  const newestFirst = inTimeOrder(weighings).reverse();
  const [latest] = newestFirst;
  const uncompared =
    outlook && latest && daysBetween(batch.setDate, dateOf(latest.at)) > outlook.daysIn;
  return (
    <SectionCard
      icon="scales"
      tone="info"
      title="Egg weights"
      subtitle={`Aim to lose ${fieldText(batch.bird.weightLossPercent)} % by full term`}
    >
      {outlook ? (
        <LossOutlook batch={batch} outlook={outlook} />
      ) : (
        <Text variant="muted">
          {latest
            ? 'The loss shows once the very same eggs have been weighed on two days. Weigh these again in a few days.'
            : 'Weigh the eggs now and then each week, to see whether the humidity suits them.'}
        </Text>
      )}
      {uncompared && (
        <Callout
          title="A fresh start"
          body="The latest weighing is not of the same eggs as before, so it counts once you weigh these again."
        />
      )}
      {outlook && outlook.eggs.length > 0 && (
        <EggLosses outlook={outlook} incubationDays={planOf(batch).incubationDays} />
      )}
      {latest && (
        <View className="-mx-4 border-b border-border">
          {newestFirst.map((weighing) => (
            <ListRow
              key={weighing.id}
              title={dayTitle(batch.setDate, dateOf(weighing.at))}
              hint={`${counted(eggsWeighed(weighing), 'egg')}, ${fieldText(roundTo(netGrams(weighing), 3))} g`}
              onPress={() => onWeigh(weighing)}
              className="border-t border-border py-2"
            />
          ))}
        </View>
      )}
      <Button label="Weigh eggs" icon="plus" variant="soft" size="sm" onPress={onWeigh} />
    </SectionCard>
  );
}
