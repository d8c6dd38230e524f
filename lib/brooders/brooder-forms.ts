import { z } from 'zod';

import { shortDate } from '@/lib/dates/format';
import { withRecord } from '@/lib/farm/edits';
import { nameField, noteField, wholeField } from '@/lib/forms/fields';
import { broodedCountProblem, lossCountProblem } from '@/lib/hatch/counts';
import type { Brooder, Loss } from '@/lib/records/brooder';
import { LIMITS } from '@/lib/records/kinds';
import type { Format } from '@/lib/units/format';

export type BrooderDraft = Pick<Brooder, 'name' | 'startDate' | 'chicks'> & { birdId: string };
type LossDraft = Omit<Loss, 'id'>;

function refusing<T>(
  problemOf: (value: T) => string | null,
): (value: T, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = problemOf(value);
    if (message) context.addIssue({ code: 'custom', message });
  };
}

/** `hatched` is absent for bought chicks. */
export function brooderForm(
  format: Format,
  { hatched, losses }: { hatched?: number; losses: Loss[] },
): z.ZodType<BrooderDraft, Record<keyof BrooderDraft, string>> {
  return z.object({
    name: nameField,
    birdId: z.string().min(1, 'Choose a bird.'),
    startDate: z.string().superRefine(
      refusing((start) => {
        const earlier = losses.find(({ date }) => date < start);
        return earlier
          ? `A loss is recorded on ${shortDate(earlier.date)}, before this date.`
          : null;
      }),
    ),
    chicks: wholeField(format, LIMITS.eggs).superRefine(
      refusing(
        (chicks) =>
          broodedCountProblem(hatched ?? chicks, chicks) ?? lossCountProblem({ chicks, losses }),
      ),
    ),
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
    count: wholeField(format, LIMITS.eggs).superRefine(
      refusing((count) =>
        lossCountProblem({
          chicks,
          losses: withRecord(losses, { id: lossId, date: startDate, count }),
        }),
      ),
    ),
    note: noteField,
  });
}
