import { aboutDuration } from '@/lib/dates/format';
import type { Measure } from '@/lib/logger/runs';
import type { Held } from '@/lib/report/climate';
import { type Evidence, levelText } from '@/lib/report/evidence';
import type { Format } from '@/lib/units/format';
import { percentOf } from '@/lib/units/rounding';
import type { HumidityAdvice } from '@/lib/weighings/outlook';

/** One line of "How conditions held". */
export interface ConditionLine {
  label: string;
  value: string;
  hint: string;
  steady: boolean;
}

const MEASURE_NAMES: Record<Measure, string> = { temperature: 'Temperature', humidity: 'Humidity' };

function heldLine(measure: Measure, held: Held, format: Format): ConditionLine {
  const { source, total, high, low, lowest, mean, highest } = held;
  const inRange = total - high - low;
  const [from, average, to] = [lowest, mean, highest].map((value) =>
    levelText(measure, value, format),
  );
  const strays = (['high', 'low'] as const)
    .filter((side) => held[side] > 0)
    .map(
      (side) =>
        `; ${side} ${source === 'logger' ? `for ${aboutDuration(held[side])}` : `in ${held[side]}`}`,
    );
  return {
    label: `${MEASURE_NAMES[measure]} ${source}`,
    value: `${source === 'logger' ? format.percent(percentOf(inRange, total)) : `${inRange} of ${total}`} in range`,
    hint: `${from === to ? average : `Averaged ${average}, from ${from} to ${to}`}${strays.join('')}`,
    steady: high + low < total / 4,
  };
}

const WEIGHT_HINTS: Record<HumidityAdvice, string> = {
  hold: 'Close to',
  raise: 'More than',
  lower: 'Less than',
};

export function conditionLines(
  { batch, climate, weight }: Evidence,
  format: Format,
): ConditionLine[] {
  const lines = (['temperature', 'humidity'] as const).flatMap((measure) =>
    climate.term[measure].map((held) => heldLine(measure, held, format)),
  );
  if (!weight) return lines;
  return [
    ...lines,
    {
      label: 'Egg weight loss',
      value: format.percent(weight.projectedPercent),
      hint: `${WEIGHT_HINTS[weight.advice]} the target of ${format.percent(batch.bird.weightLossPercent)}, projected to full term`,
      steady: weight.advice === 'hold',
    },
  ];
}
