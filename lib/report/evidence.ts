import { aboutDuration } from '@/lib/dates/format';
import type { Measure } from '@/lib/logger/runs';
import type { Weighing } from '@/lib/records/weighing';
import { type Climate, type ClimateLogs, climateOf, type Held } from '@/lib/report/climate';
import type { HatchedBatch } from '@/lib/report/egg-fates';
import { counted } from '@/lib/text';
import type { Format } from '@/lib/units/format';
import type { TemperatureUnit } from '@/lib/units/temperature';
import { type HumidityAdvice, weightOutlook } from '@/lib/weighings/outlook';

export interface BatchLogs extends ClimateLogs {
  weighings: readonly Weighing[];
}

interface WeightVerdict {
  projectedPercent: number;
  advice: HumidityAdvice;
}

/** All that was recorded about a hatch. */
export interface Evidence {
  batch: HatchedBatch;
  climate: Climate;
  weight: WeightVerdict | null;
}

export function evidenceFor(batch: HatchedBatch, logs: BatchLogs, unit: TemperatureUnit): Evidence {
  const outlook = weightOutlook(batch, logs.weighings);
  const weight = outlook?.advice
    ? { projectedPercent: outlook.projectedPercent, advice: outlook.advice }
    : null;
  return { batch, climate: climateOf(batch, logs, unit), weight };
}

export function levelText(measure: Measure, value: number, format: Format): string {
  return measure === 'temperature' ? format.temperature(value) : `${Math.round(value)} %`;
}

/** "in 9 of 21 readings", or "for about 31 h on the logger". */
export function extentText({ source, total }: Held, amount: number): string {
  return source === 'logger'
    ? `for ${aboutDuration(amount)} on the logger`
    : `in ${amount} of ${counted(total, 'reading')}`;
}

/** "temperature was high in 9 of 21 readings, up to 38.6 °C". */
export function driftText(
  measure: Measure,
  held: Held,
  drift: 'high' | 'low',
  format: Format,
): string {
  const extreme =
    drift === 'high'
      ? `up to ${levelText(measure, held.highest, format)}`
      : `down to ${levelText(measure, held.lowest, format)}`;
  return `${measure} was ${drift} ${extentText(held, held[drift])}, ${extreme}`;
}

export function weightText({ batch }: Evidence, weight: WeightVerdict, format: Format): string {
  return `The eggs were on course to lose ${format.percent(weight.projectedPercent)} of their weight, against a target of ${format.percent(batch.bird.weightLossPercent)}`;
}
