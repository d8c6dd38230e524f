import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EVENT_LOOKS } from '@/components/batches/event-looks';
import { IconTile } from '@/components/ui/icon-tile';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useFarm } from '@/context/farm-context';
import { keyDates } from '@/lib/batches/key-dates';
import { incubatorName } from '@/lib/farm/names';
import { planOf, type PlanSource } from '@/lib/schedule/plan';

interface KeyDatesCardProps {
  title: string;
  source: PlanSource;
}

export function KeyDatesCard({ title, source }: KeyDatesCardProps): ReactElement {
  const hatcher = useFarm(
    ({ incubators }) => source.hatcher && incubatorName(incubators, source.hatcher.id),
  );
  const plan = planOf(source);
  return (
    <SectionCard
      title={title}
      subtitle={`Turning from day ${plan.turnStartDay} to day ${plan.lockdownDay - 1}`}
      icon="calendar"
    >
      <View role="list" className="gap-2">
        {keyDates(plan, hatcher).map((date) => (
          <View
            key={`${date.kind}${date.day}`}
            role="listitem"
            className="flex-row items-center gap-3"
          >
            <IconTile size="sm" {...EVENT_LOOKS[date.kind]} className="mx-1" />
            <View className="flex-1">
              <Text variant="label">{date.title}</Text>
              <Text variant="caption">Day {date.day}</Text>
            </View>
            <Text variant="label">{date.when}</Text>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}
