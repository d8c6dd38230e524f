import { z } from 'zod';

import { temperatureField, wholeField } from '@/lib/forms/fields';
import type { Batch } from '@/lib/records/batch';
import { LIMITS } from '@/lib/records/kinds';
import { planOf, type PlanSource } from '@/lib/schedule/plan';
import type { Format } from '@/lib/units/format';

type Overrides = Batch['overrides'];
type TargetValues = Record<keyof Overrides, string>;

export function targetValues(source: PlanSource, format: Format): TargetValues {
  const { incubationDays, incubation, lockdown } = planOf(source);
  return {
    incubationDays: String(incubationDays),
    tempC: format.degrees(incubation.tempC),
    humidity: String(incubation.humidity),
    lockdownHumidity: String(lockdown.humidity),
  };
}

/** Gives only the figures that differ, as shown, from the usual ones for the bird and type. */
export function targetsForm(
  source: PlanSource,
  format: Format,
): z.ZodType<Overrides, TargetValues> {
  const usual: Record<string, string> = targetValues({ ...source, overrides: {} }, format);
  return z
    .object({
      incubationDays: wholeField(format, LIMITS.incubationDays),
      tempC: temperatureField(format, LIMITS.targetTempC),
      humidity: wholeField(format, LIMITS.humidity),
      lockdownHumidity: wholeField(format, LIMITS.humidity),
    })
    .transform((overrides) => {
      const shown: Record<string, string> = targetValues({ ...source, overrides }, format);
      return Object.fromEntries(
        Object.entries(overrides).filter(([name]) => shown[name] !== usual[name]),
      );
    });
}
