import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendar';
import { withRecord } from '@/lib/farm/edits';
import { dateSinceSetField, eggCountField, usualEntryDate } from '@/lib/forms/entry-fields';
import { refuse } from '@/lib/forms/refuse';
import { eggCountProblem, eggsCandled } from '@/lib/hatch/counts';
import type { Batch, Candling } from '@/lib/records/batch';
import { dateOfDay, dayOfDate } from '@/lib/schedule/plan';
import type { Format } from '@/lib/units/format';

type CandlingValues = Record<'date' | 'fertile' | 'clear' | 'earlyDead', string>;

interface CandlingSetting {
  format: Format;
  batch: Batch;
  today: CalendarDate;
  /** Of the candling that is edited, or a new one. */
  id: string;
}

/** Each field on its own, before the counts are held against the eggs left. */
export function candlingFields({
  format,
  batch,
  today,
  id,
}: CandlingSetting): z.ZodType<Candling, CandlingValues> {
  const count = eggCountField(format);
  return z
    .object({
      date: dateSinceSetField(batch.setDate, today),
      fertile: count,
      clear: count,
      earlyDead: count,
    })
    .transform(({ date, ...counts }) => ({ id, day: dayOfDate(batch.setDate, date), ...counts }));
}

/** Also finds the later candling or outcome that this one would leave too few eggs for. */
export function candlingCountProblem(batch: Batch, candling: Candling): string | null {
  return eggCountProblem({ ...batch, candlings: withRecord(batch.candlings, candling) });
}

export function candlingForm(setting: CandlingSetting): z.ZodType<Candling, CandlingValues> {
  return candlingFields(setting).superRefine((candling, context) => {
    if (eggsCandled(candling) === 0) refuse(context, 'Count at least one egg.', 'fertile');
    refuse(context, candlingCountProblem(setting.batch, candling), 'total');
  });
}

export function candlingValues({ format, batch, today, id }: CandlingSetting): CandlingValues {
  const candling = batch.candlings.find((other) => other.id === id);
  return {
    date: candling ? dateOfDay(batch.setDate, candling.day) : usualEntryDate(batch, today),
    fertile: format.fieldText(candling?.fertile),
    clear: format.fieldText(candling?.clear),
    earlyDead: format.fieldText(candling?.earlyDead),
  };
}
