import { z } from 'zod';

import { decimalField, moneyField, noteField, wholeField } from '@/lib/forms/fields';
import { refuse } from '@/lib/forms/refuse';
import { electricityCost, TARIFF_SCALE } from '@/lib/money/workings';
import { LIMITS, MONEY_KINDS, type MoneyKind } from '@/lib/records/kinds';
import type { MoneyEntry } from '@/lib/records/money-entry';
import type { Format } from '@/lib/units/format';
import { roundTo } from '@/lib/units/rounding';

type Texts = 'amount' | 'quantity' | 'price' | 'watts' | 'heatingPercent' | 'days' | 'tariff';

export type EntryValues = Record<Texts | 'date' | 'note', string> & {
  kind: MoneyKind;
  way: 'total' | 'worked';
};
export type EntryDraft = Omit<MoneyEntry, 'id'>;

/** How each kind's amount can be worked out, besides being typed. */
export const WORKINGS: Partial<Record<MoneyKind, 'lot' | 'power'>> = {
  sale: 'lot',
  eggs: 'lot',
  electricity: 'power',
};

export function methodOf({
  kind,
  way,
}: Pick<EntryValues, 'kind' | 'way'>): 'total' | 'lot' | 'power' {
  return (way === 'worked' && WORKINGS[kind]) || 'total';
}

export function entryForm(format: Format): z.ZodType<EntryDraft, EntryValues> {
  const common = z.object({ kind: z.enum(MONEY_KINDS), date: z.string(), note: noteField });
  const byMethod = z.discriminatedUnion('method', [
    common.extend({ method: z.literal('total'), amount: moneyField(format) }),
    common.extend({
      method: z.literal('lot'),
      quantity: wholeField(format, LIMITS.eggs),
      price: moneyField(format),
    }),
    common.extend({
      method: z.literal('power'),
      watts: wholeField(format, LIMITS.watts),
      heatingPercent: wholeField(format, { min: 1, max: 100 }),
      days: wholeField(format, { min: 1, max: 365 }),
      tariff: decimalField(format, { min: 0, max: 100_000 }, 4),
    }),
  ]);
  return z
    .custom<EntryValues>()
    .transform((values): z.input<typeof byMethod> => ({ ...values, method: methodOf(values) }))
    .pipe(byMethod)
    .transform(({ kind, date, note, ...typed }, context): EntryDraft => {
      const draft = { kind, date, note, ...workedOut(typed) };
      if (draft.amount > LIMITS.amount.max) {
        const message = `That comes to more than ${format.money(LIMITS.amount.max)}.`;
        refuse(context, message, draft.lot ? 'price' : 'tariff');
      }
      return draft;
    });
}

type Typed =
  | { method: 'total'; amount: number }
  | ({ method: 'lot' } & NonNullable<MoneyEntry['lot']>)
  | ({ method: 'power' } & NonNullable<MoneyEntry['power']>);

function workedOut(typed: Typed): Pick<MoneyEntry, 'amount' | 'lot' | 'power'> {
  if (typed.method === 'total') return { amount: typed.amount };
  if (typed.method === 'lot') {
    const { quantity, price } = typed;
    return { amount: quantity * price, lot: { quantity, price } };
  }
  const { watts, heatingPercent, days } = typed;
  const power = { watts, heatingPercent, days, tariff: roundTo(typed.tariff * TARIFF_SCALE) };
  return { amount: electricityCost(power), power };
}

interface EntryStart extends Pick<MoneyEntry, 'kind' | 'date' | 'note' | 'lot'> {
  amount?: number;
  way: EntryValues['way'];
  power: Partial<NonNullable<MoneyEntry['power']>>;
}

export function entryValues(start: EntryStart, format: Format): EntryValues {
  const { kind, way, date, note = '', amount, lot, power } = start;
  const scaled = (value: number | undefined, scale: number): string =>
    format.fieldText(value === undefined ? undefined : value / scale);
  return {
    kind,
    way,
    date,
    note,
    amount: scaled(amount, 100),
    quantity: format.fieldText(lot?.quantity),
    price: scaled(lot?.price, 100),
    watts: format.fieldText(power.watts),
    heatingPercent: format.fieldText(power.heatingPercent),
    days: format.fieldText(power.days),
    tariff: scaled(power.tariff, TARIFF_SCALE),
  };
}
