import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { daysBetween } from '@/lib/dates/calendar';
import { shortDate } from '@/lib/dates/format';
import { batchTitle } from '@/lib/farm/names';
import { daysAhead, sharedDays, type Span, spanText, type Stay } from '@/lib/incubators/occupancy';

function placeWithin(axis: Span, { from, to }: Span): ViewStyle {
  const perDay = 100 / (daysBetween(axis.from, axis.to) + 1);
  return {
    left: `${daysBetween(axis.from, from) * perDay}%`,
    width: `${(daysBetween(from, to) + 1) * perDay}%`,
  };
}

interface StayRowProps {
  stay: Stay;
  axis: Span;
}

function StayRow({ stay, axis }: StayRowProps): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const { batch, plan, eggs } = stay;
  const shown = sharedDays(stay, axis) ?? stay;
  const lockdown = sharedDays({ from: plan.lockdownDate, to: stay.to }, shown);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
      className="gap-1 active:opacity-70"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="label" numberOfLines={1} className="flex-1">
          {batchTitle(batch)}
        </Text>
        <Text variant="muted">{format.counted(eggs, 'egg')}</Text>
      </View>
      <View className="h-5 rounded-md bg-muted">
        <View
          className="absolute h-5 overflow-hidden rounded-md bg-primary"
          style={placeWithin(axis, shown)}
        >
          {lockdown && (
            <View
              className="absolute h-5 items-center justify-center bg-accent"
              style={placeWithin(shown, lockdown)}
            >
              <Icon name="lock" size={12} tone="on-tone" />
            </View>
          )}
        </View>
      </View>
      <Text variant="caption">
        {spanText(stay)} · {lockdown ? 'Lockdown' : 'To the hatcher'} {shortDate(plan.lockdownDate)}
      </Text>
    </Pressable>
  );
}

interface StaysCardProps {
  stays: readonly Stay[];
}

/** A bar for each batch in one machine, from today until the last has hatched. */
export function StaysCard({ stays }: StaysCardProps): ReactElement {
  const axis = daysAhead(stays, useToday());
  return (
    <SectionCard title="Timeline" icon="calendar" subtitle="When each batch is in it">
      <View className="flex-row justify-between border-b border-border pb-1">
        <Text variant="overline">Today</Text>
        <Text variant="overline">{shortDate(axis.to)}</Text>
      </View>
      {stays.map((stay) => (
        <StayRow key={stay.batch.id} stay={stay} axis={axis} />
      ))}
    </SectionCard>
  );
}
