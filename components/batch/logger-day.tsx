import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { aboutDuration } from '@/lib/dates/format';
import type { LoggerSummary, MeasureSummary } from '@/lib/logger/summaries';

function timeOutside(name: string, summary: MeasureSummary | null): string[] {
  const spells = { high: summary?.minutesHigh, low: summary?.minutesLow };
  return Object.entries(spells).flatMap(([flag, minutes]) =>
    minutes ? `${name} ${flag} for ${aboutDuration(minutes)}` : [],
  );
}

interface LoggerDayProps {
  summary: LoggerSummary;
}

export function LoggerDay({ summary: { temperature, humidity } }: LoggerDayProps): ReactElement {
  const format = useFormat();
  const degrees = `${format.degrees(temperature.lowest)}–${format.temperature(temperature.highest)}`;
  const percent = humidity && `${Math.round(humidity.lowest)}–${Math.round(humidity.highest)} %`;
  return (
    <View>
      <Text variant="caption">Logger {percent ? `${degrees} · ${percent}` : degrees}</Text>
      {[...timeOutside('Temperature', temperature), ...timeOutside('Humidity', humidity)].map(
        (spell) => (
          <Text key={spell} variant="caption" tone="danger" className="font-bold">
            {spell}
          </Text>
        ),
      )}
    </View>
  );
}
