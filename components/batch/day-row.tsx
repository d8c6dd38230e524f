import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { LoggerDay } from '@/components/batch/logger-day';
import { ReadingFigures } from '@/components/readings/reading-figures';
import { CHORE_LOOKS } from '@/components/today/chore-looks';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { cn } from '@/lib/class-names';
import { weekdayDate } from '@/lib/dates/format';
import { type DayMarker, notableReadings, type TableDay } from '@/lib/readings/day-table';

const MOST_READINGS = 3;

// Least widths: enlarged text pushes the readings onto a line of their own.
const COLUMNS = {
  Day: 'min-w-[26%] pr-2',
  Target: 'min-w-[23%] pr-2',
  Turn: 'min-w-[16%]',
  Readings: 'min-w-[30%] flex-1',
};

const TURNING = { hand: 'On', auto: 'Auto', off: 'Off' };

const MARKERS: Record<DayMarker, ComponentProps<typeof Badge>> = {
  candle: { label: 'Candling', ...CHORE_LOOKS.candle },
  weigh: { label: 'Weighing', ...CHORE_LOOKS.weigh },
  lockdown: { label: 'Lockdown', ...CHORE_LOOKS.lockdown },
  hatch: { label: 'Hatch day', ...CHORE_LOOKS.hatch },
  due: { label: 'Full term', ...CHORE_LOOKS.hatch },
  late: { label: 'Past due', tone: 'neutral', icon: 'clock' },
};

export function DayHeadings(): ReactElement {
  return (
    <View aria-hidden className="flex-row border-b border-border px-4 py-2">
      {Object.entries(COLUMNS).map(([name, width]) => (
        <Text
          key={name}
          variant="overline"
          numberOfLines={1}
          className={cn(width, 'tracking-normal', name === 'Readings' && 'text-right')}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

interface DayRowProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  row: TableDay;
  isToday: boolean;
}

export function DayRow({ row, isToday, onLayout, children }: DayRowProps): ReactElement {
  const { temperature } = useFormat();
  const { day, date, targets, turning, turnsDone, markers, readings, logger } = row;
  return (
    <View
      role="listitem"
      aria-label={`Day ${day}`}
      onLayout={onLayout}
      className={cn('gap-1.5 border-b border-border px-4 py-2', isToday && 'bg-primary-tint/5')}
    >
      {isToday && <View className="absolute inset-y-0 left-0 w-1 bg-primary" />}
      <View className="flex-row flex-wrap">
        <View className={COLUMNS.Day}>
          <Text variant="label" tone={isToday ? 'primary' : undefined}>
            Day {day}
          </Text>
          <Text variant="caption">{weekdayDate(date)}</Text>
        </View>
        <View className={COLUMNS.Target}>
          <Text variant="small">{temperature(targets.tempC)}</Text>
          <Text variant="caption">{targets.humidity} %</Text>
        </View>
        <View className={COLUMNS.Turn}>
          <Text variant={turning === 'off' ? 'muted' : 'small'} accessibilityHint="Turning">
            {TURNING[turning]}
          </Text>
          {turnsDone > 0 && <Text variant="caption">{turnsDone} done</Text>}
        </View>
        <View className={cn(COLUMNS.Readings, 'gap-1')}>
          {notableReadings(readings, MOST_READINGS).map((reading) => (
            <ReadingFigures
              key={reading.id}
              reading={reading}
              variant="label"
              className="justify-end"
            />
          ))}
          {readings.length > MOST_READINGS && (
            <Text variant="caption" className="text-right">
              {readings.length - MOST_READINGS} more in Log
            </Text>
          )}
          {readings.length === 0 && (
            <Text aria-hidden variant="muted" className="text-right">
              —
            </Text>
          )}
        </View>
      </View>
      {(isToday || markers.length > 0) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isToday && <Badge label="Today" tone="primary" />}
          {markers.map((marker) => (
            <Badge key={marker} {...MARKERS[marker]} />
          ))}
        </View>
      )}
      {logger && <LoggerDay summary={logger} />}
      {children}
    </View>
  );
}
