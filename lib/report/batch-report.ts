import { longDate } from '@/lib/dates/format';
import { birdAndBreed, machineNames } from '@/lib/farm/names';
import { hatchRates } from '@/lib/hatch/rates';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import { type ConditionLine, conditionLines } from '@/lib/report/condition-lines';
import { diagnose, type Diagnosis } from '@/lib/report/diagnosis';
import { type EggFate, eggFates, type HatchedBatch } from '@/lib/report/egg-fates';
import { type BatchLogs, evidenceFor } from '@/lib/report/evidence';
import { type Trend, trendOf } from '@/lib/report/trend';
import { fractionText } from '@/lib/report/wording';
import type { Format } from '@/lib/units/format';

export interface BatchReport {
  batch: HatchedBatch;
  /** When and where the eggs were set. */
  details: string;
  rates: { label: string; value: string; caption: string }[];
  fates: EggFate[];
  diagnosis: Diagnosis;
  conditions: ConditionLine[];
  trend: Trend;
}

function detailsOf(batch: Batch, incubators: Farm['incubators']): string {
  const { name, setDate, outcome, eggSource } = batch;
  return [
    name && birdAndBreed(batch),
    `Set ${longDate(setDate)}`,
    outcome?.hatchedOn && outcome.hatched > 0 && `Hatched ${longDate(outcome.hatchedOn)}`,
    machineNames(incubators, batch),
    eggSource && `Eggs: ${eggSource}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** All that the report says, for the screen and the PDF alike. */
export function reportOn(
  batch: HatchedBatch,
  farm: Farm,
  logs: BatchLogs,
  format: Format,
): BatchReport {
  const { ofSet, ofFertile, fertility } = hatchRates(batch.eggsSet, batch.outcome);
  const evidence = evidenceFor(batch, logs, format.unit);
  const rates = [
    { label: 'Hatch rate', rate: ofSet },
    { label: 'Of fertile', rate: ofFertile },
    { label: 'Fertility', rate: fertility },
  ];
  return {
    batch,
    details: detailsOf(batch, farm.incubators),
    rates: rates.map(({ label, rate }) => ({
      label,
      value: format.percent(rate.percent),
      caption: fractionText(rate, format),
    })),
    fates: eggFates(batch),
    diagnosis: diagnose(evidence, format),
    conditions: conditionLines(evidence, format),
    trend: trendOf(batch, farm.batches, format),
  };
}
