import { z } from 'zod';

import { PRESET_BIRDS } from '@/lib/birds/presets';
import { decimalField, nameField, temperatureField, wholeField } from '@/lib/forms/fields';
import { refuse } from '@/lib/forms/refuse';
import type { Bird } from '@/lib/records/bird';
import { LIMITS } from '@/lib/records/kinds';
import { lockdownDayOf } from '@/lib/schedule/plan';
import { nameKey } from '@/lib/text';
import type { Format } from '@/lib/units/format';
import { shownStep } from '@/lib/units/temperature';

const BROODER_TEMP_C = { min: 15, max: 40 };
const WEEKLY_DROP = { min: 0, max: 20 };

type Typed = Omit<Bird, 'id' | 'isCustom' | 'group' | 'chick' | 'tempByType' | 'brooderFloorC'>;

export interface BirdValues extends Record<keyof Typed | keyof Bird['tempByType'], string> {
  /** The preset or saved bird that supplies every figure that the form does not ask for. */
  basis: Bird;
}

export function birdValues(basis: Bird, format: Format): BirdValues {
  return {
    basis,
    name: basis.isCustom ? basis.name : '',
    incubationDays: String(basis.incubationDays),
    lockdownDaysBefore: String(basis.lockdownDaysBefore),
    turnStartDay: String(basis.turnStartDay),
    candlingDays: basis.candlingDays.join(', '),
    forcedAir: format.degrees(basis.tempByType.forcedAir),
    stillAir: format.degrees(basis.tempByType.stillAir),
    humidityIncubation: String(basis.humidityIncubation),
    humidityLockdown: String(basis.humidityLockdown),
    weightLossPercent: format.fieldText(basis.weightLossPercent),
    brooderStartTempC: format.degrees(basis.brooderStartTempC),
    brooderDropC: format.fieldText(shownStep(basis.brooderDropC, format.unit)),
  };
}

/** "7, 14", "14 7" and "7 and 14" all give [7, 14]. */
const dayList = z
  .string()
  .transform((text) => text.split(/and|[\s,;.&/]/i).filter(Boolean))
  .refine(
    (days) => days.every((day) => /^0*[1-9]\d*$/.test(day)),
    'Enter day numbers, such as 7, 14.',
  )
  .transform((days) => [...new Set(days.map(Number))].sort((a, b) => a - b));

function isFreeAmong(birds: readonly Bird[]): (name: string) => boolean {
  return (name) => birds.every((bird) => nameKey(bird.name) !== nameKey(name));
}

/** `others` are the keeper's other custom birds. */
export function birdForm(
  format: Format,
  id: string,
  others: readonly Bird[],
): z.ZodType<Bird, BirdValues> {
  return z
    .object({
      basis: z.custom<Bird>(),
      name: nameField
        .refine(isFreeAmong(PRESET_BIRDS), 'A preset has this name. Choose another.')
        .refine(isFreeAmong(others), 'You already have a bird with this name.'),
      incubationDays: wholeField(format, LIMITS.incubationDays),
      lockdownDaysBefore: wholeField(format, LIMITS.lockdownDaysBefore),
      turnStartDay: wholeField(format, { min: 1, max: LIMITS.incubationDays.max }),
      candlingDays: dayList,
      forcedAir: temperatureField(format, LIMITS.targetTempC),
      stillAir: temperatureField(format, LIMITS.targetTempC),
      humidityIncubation: wholeField(format, LIMITS.humidity),
      humidityLockdown: wholeField(format, LIMITS.humidity),
      weightLossPercent: decimalField(format, LIMITS.weightLossPercent, 1),
      brooderStartTempC: temperatureField(format, BROODER_TEMP_C),
      brooderDropC: decimalField(format, WEEKLY_DROP, 1).transform(
        (step) => step / shownStep(1, format.unit),
      ),
    })
    .transform(({ basis, forcedAir, stillAir, ...typed }, check) => {
      const lockdownDay = lockdownDayOf(typed);
      if (typed.candlingDays.some((day) => day > lockdownDay)) {
        refuse(check, `Candle no later than lockdown, on day ${lockdownDay}.`, 'candlingDays');
      }
      if (typed.turnStartDay >= lockdownDay) {
        refuse(check, `Start before lockdown, on day ${lockdownDay}.`, 'turnStartDay');
      }
      return {
        ...basis,
        ...typed,
        id,
        isCustom: true,
        tempByType: { forcedAir, stillAir },
        brooderFloorC: Math.min(basis.brooderFloorC, typed.brooderStartTempC),
      };
    });
}

/** The bird that the figures describe, whether or not it has been named yet. */
export function previewBird(values: BirdValues, format: Format): Bird | undefined {
  return birdForm(format, 'preview', []).safeParse({ ...values, name: 'Preview' }).data;
}
