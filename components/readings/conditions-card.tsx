import { lazy, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChartSlot } from '@/components/charts/chart-slot';
import { ChartKey } from '@/components/readings/chart-key';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { weekdayDate } from '@/lib/dates/format';
import type { Measure } from '@/lib/logger/runs';
import type { Conditions } from '@/lib/readings/chart-rows';
import { isOutOfRange } from '@/lib/readings/flagged';

const ConditionsChart = lazy(() => import('@/components/readings/conditions-chart'));

const CHART_HEIGHT = 140;

interface ConditionsCardProps {
  conditions: Conditions;
}

function MeasureSection({
  conditions,
  measure,
}: ConditionsCardProps & { measure: Measure }): ReactElement | null {
  const { unitSign, count } = useFormat();
  const isHeat = measure === 'temperature';
  const readings = conditions.readings.filter(({ humidity }) => isHeat || humidity !== undefined);
  const logged = conditions.intervals.some(([, , humidity]) => isHeat || humidity);
  if (readings.length === 0 && !logged) return null;
  const inRange = readings.filter(({ flags }) => !flags[measure]).length;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">
          {isHeat ? 'Temperature' : 'Humidity'}{' '}
          <Text variant="caption" className="font-normal">
            {isHeat ? unitSign : '%'} by day
          </Text>
        </Text>
        {readings.length > 0 && (
          <Text variant="caption">
            {count(inRange)} of {count(readings.length)} in range
          </Text>
        )}
      </View>
      <ChartSlot height={CHART_HEIGHT}>
        <ConditionsChart conditions={conditions} measure={measure} height={CHART_HEIGHT} />
      </ChartSlot>
    </View>
  );
}

export function ConditionsCard({ conditions }: ConditionsCardProps): ReactElement {
  const today = useToday();
  const { plan, readings, intervals } = conditions;
  if (readings.length === 0 && intervals.length === 0) {
    return (
      <EmptyState
        compact
        icon="thermometer"
        tone="primary"
        title="No readings yet"
        body={
          today < plan.setDate
            ? `The log opens when the eggs are set, on ${weekdayDate(plan.setDate)}.`
            : 'Log the temperature and humidity once or twice a day to see them against the targets.'
        }
      />
    );
  }
  return (
    <Card className="gap-2">
      <MeasureSection conditions={conditions} measure="temperature" />
      <MeasureSection conditions={conditions} measure="humidity" />
      <ChartKey
        labels={{
          band: 'Target',
          dot: readings.length > 0 && 'Reading',
          flag: readings.some(isOutOfRange) && 'Out of range',
          logger: intervals.length > 0 && 'Logger',
        }}
      />
    </Card>
  );
}
