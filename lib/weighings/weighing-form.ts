import { z } from 'zod';

import {
  type CalendarDate,
  type ClockTime,
  dateOf,
  type Moment,
  momentAt,
} from '@/lib/dates/calendar';
import { withRecord } from '@/lib/farm/edits';
import { dateSinceSetField, usualEntryDate } from '@/lib/forms/entry-fields';
import { decimalField, optionalField, wholeField } from '@/lib/forms/fields';
import { eggsLeft } from '@/lib/hatch/counts';
import { inTimeOrder } from '@/lib/readings/flagged';
import type { Batch } from '@/lib/records/batch';
import type { TrayWeighing, Weighing } from '@/lib/records/weighing';
import { dayNumbers } from '@/lib/schedule/plan';
import type { Format } from '@/lib/units/format';

export const MOST_NUMBERED_EGGS = 200;
const FIRST_EGG_FIELDS = 12;
const EGG_GRAMS = { min: 0.1, max: 3000 };
const TRAY_GRAMS = { min: 0.1, max: 1_000_000 };
/** A finch's egg weighs about a gram, so its keeper's scales read to the milligram. */
const GRAM_DECIMALS = 3;

export interface WeighingValues extends Record<
  'date' | 'grossGrams' | 'tareGrams' | 'eggCount' | 'takenOutGrams',
  string
> {
  method: Weighing['method'];
  /** Egg 1 first. */
  eggs: { grams: string }[];
}

export interface WeighingSetting {
  format: Format;
  batch: Batch;
  today: CalendarDate;
  weighings: readonly Weighing[];
  /** Of the weighing that is edited, or a new one. */
  id: string;
  time: ClockTime;
}

/** The weighings that would come before this one if it were given this date. Newest first. */
function weighedBefore({ weighings, id, time }: WeighingSetting, date: CalendarDate): Weighing[] {
  const place = { id, at: momentAt(date, time) };
  const ordered = inTimeOrder(withRecord<Weighing | { id: string; at: Moment }>(weighings, place));
  return ordered
    .slice(0, ordered.indexOf(place))
    .filter((entry) => 'method' in entry)
    .reverse();
}

export function trayBefore(setting: WeighingSetting, date: CalendarDate): TrayWeighing | undefined {
  return weighedBefore(setting, date).find((weighing) => weighing.method === 'tray');
}

function eggsIn(weighings: readonly Weighing[]): { number: number; grams: number }[] {
  return weighings.flatMap((weighing) => (weighing.method === 'eggs' ? weighing.eggs : []));
}

/** Each egg's last weight, by its number. */
export function eggGramsBefore(setting: WeighingSetting, date: CalendarDate): Map<number, number> {
  const oldestFirst = eggsIn(weighedBefore(setting, date)).reverse();
  return new Map(oldestFirst.map(({ number, grams }) => [number, grams]));
}

/** How many fewer eggs the tray holds than at its last weighing. */
export function eggsTakenOff(
  setting: WeighingSetting,
  { date, eggCount }: Pick<WeighingValues, 'date' | 'eggCount'>,
): number {
  const before = trayBefore(setting, date)?.eggCount ?? 0;
  return (
    before -
    (wholeField(setting.format, { min: 1, max: before }).safeParse(eggCount).data ?? before)
  );
}

export function weighingForm(setting: WeighingSetting): z.ZodType<Weighing, WeighingValues> {
  const { format, batch, today, id, time } = setting;
  const date = dateSinceSetField(batch.setDate, today);
  const trayGrams = decimalField(format, TRAY_GRAMS, GRAM_DECIMALS);
  const tare = decimalField(format, { ...TRAY_GRAMS, min: 0 }, GRAM_DECIMALS);
  const tray = z
    .object({
      method: z.literal('tray'),
      date,
      grossGrams: trayGrams,
      tareGrams: optionalField(tare).transform((grams) => grams ?? 0),
      eggCount: wholeField(format, { min: 1, max: batch.eggsSet }),
      takenOutGrams: optionalField(trayGrams),
    })
    .refine(({ grossGrams, tareGrams }) => grossGrams > tareGrams, {
      path: ['grossGrams'],
      error: 'This must be more than the empty tray.',
    });
  const single = z.object({
    method: z.literal('eggs'),
    date,
    eggs: z
      .array(z.object({ grams: optionalField(decimalField(format, EGG_GRAMS, GRAM_DECIMALS)) }))
      .transform((eggs) =>
        eggs.flatMap(({ grams }, index) => (grams ? { number: index + 1, grams } : [])),
      )
      .refine((eggs) => eggs.length > 0, { path: [0, 'grams'], error: 'Weigh at least one egg.' }),
  });
  return (
    z
      .custom<WeighingValues>()
      // The field is hidden unless eggs were taken off, and what is hidden must not count.
      .transform((values): unknown =>
        eggsTakenOff(setting, values) > 0 ? values : { ...values, takenOutGrams: '' },
      )
      .pipe(z.discriminatedUnion('method', [tray, single]))
      .transform(({ date: day, ...weights }) => ({ id, at: momentAt(day, time), ...weights }))
  );
}

export function weighingValues(setting: WeighingSetting): WeighingValues {
  const { format, batch, today, weighings, id } = setting;
  const edited = weighings.find((weighing) => weighing.id === id);
  const date = edited ? dateOf(edited.at) : usualEntryDate(batch, today);
  const tray = edited?.method === 'tray' ? edited : undefined;
  const lastTray = trayBefore(setting, date);
  const ownEggs = eggsIn(edited ? [edited] : []);
  const highestNumber = eggsIn(weighings).reduce((most, { number }) => Math.max(most, number), 0);
  const fewEggs = batch.eggsSet <= FIRST_EGG_FIELDS || batch.bird.group === 'ratite';
  return {
    method: (edited ?? weighings.at(-1))?.method ?? (fewEggs ? 'eggs' : 'tray'),
    date,
    grossGrams: format.fieldText(tray?.grossGrams),
    tareGrams: format.fieldText((tray ?? lastTray)?.tareGrams),
    // Typed afresh each time: a count carried over would turn an egg taken out into loss.
    eggCount: format.fieldText(tray?.eggCount ?? (lastTray ? undefined : eggsLeft(batch))),
    takenOutGrams: format.fieldText(tray?.takenOutGrams),
    eggs: dayNumbers(1, highestNumber || Math.min(batch.eggsSet, FIRST_EGG_FIELDS)).map(
      (number) => ({
        grams: format.fieldText(ownEggs.find((egg) => egg.number === number)?.grams),
      }),
    ),
  };
}
