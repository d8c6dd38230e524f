import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendar';
import { shortDate } from '@/lib/dates/format';
import { withRecord } from '@/lib/farm/edits';
import { nameField, noteField, wholeField } from '@/lib/forms/fields';
import { refuse } from '@/lib/forms/refuse';
import { broodedCountProblem, lossCountProblem } from '@/lib/hatch/counts';
import type { Brooder, Loss } from '@/lib/records/brooder';
import { LIMITS } from '@/lib/records/kinds';
import type { Format } from '@/lib/units/format';

export type BrooderDraft = Pick<Brooder, 'name' | 'startDate' | 'chicks'> & { birdId: string };
type LossDraft = Omit<Loss, 'id'>;

function startProblem(start: CalendarDate, losses: readonly Loss[]): string | null {
  const earlier = losses.find(({ date }) => date < start);
  return earlier ? `A loss is recorded on ${shortDate(earlier.date)}, before this date.` : null;
}

/** `hatched` is absent for bought chicks. */
export function brooderForm(
  format: Format,
  { hatched, losses }: { hatched?: number; losses: Loss[] },
): z.ZodType<BrooderDraft, Record<keyof BrooderDraft, string>> {
  return z.object({
    name: nameField,
    birdId: z.string().min(1, 'Choose a bird.'),
    startDate: z
      .string()
      .superRefine((start, context) => refuse(context, startProblem(start, losses))),
    chicks: wholeField(format, LIMITS.eggs).superRefine((chicks, context) => {
      const tooMany = broodedCountProblem(hatched ?? chicks, chicks);
      refuse(context, tooMany ?? lossCountProblem({ chicks, losses }));
    }),
  });
}

export function lossForm(
  format: Format,
  { chicks, losses, startDate }: Brooder,
  lossId: string,
): z.ZodType<LossDraft, Record<keyof LossDraft, string>> {
  return z.object({
    date: z
      .string()
      .refine((date) => date >= startDate, `Brooding starts on ${shortDate(startDate)}.`),
    count: wholeField(format, LIMITS.eggs).superRefine((count, context) => {
      const loss = { id: lossId, date: startDate, count };
      refuse(context, lossCountProblem({ chicks, losses: withRecord(losses, loss) }));
    }),
    note: noteField,
  });
}
