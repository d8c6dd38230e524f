import { heatOn } from '@/lib/brooders/heat-plan';
import { type CalendarDate, daysBetween } from '@/lib/dates/calendar';
import { distinctTitle, incubatorName } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import type { Incubator } from '@/lib/records/incubator';
import { planOf } from '@/lib/schedule/plan';
import { dayCounter, hatchWindow } from '@/lib/schedule/status';
import { counted } from '@/lib/text';
import type { BatchTask, Task } from '@/lib/today/agenda';
import type { Format } from '@/lib/units/format';

interface TaskWords {
  title: string;
  hint: string;
  /** "2 days late". */
  late?: string;
}

interface Surroundings {
  batches: readonly Batch[];
  incubators: readonly Incubator[];
  today: CalendarDate;
  format: Format;
}

function eggsOf({ name, breed, bird }: Batch): string {
  return name ?? `${breed ?? bird.name} eggs`;
}

function batchWords(
  { kind, batch, day, date, done }: BatchTask,
  { batches, incubators, today }: Surroundings,
): TaskWords {
  const name = distinctTitle(batch, batches, eggsOf);
  const plan = planOf(batch);
  if (kind === 'hatch') {
    const hint = today < plan.dueDate ? `Expected ${hatchWindow(plan)}` : dayCounter(plan, today);
    return { title: `${date > today ? 'Hatch day' : 'Record hatch'}: ${name}`, hint };
  }
  const late =
    date < today && !done ? `${counted(daysBetween(date, today), 'day')} late` : undefined;
  if (kind === 'lockdown') {
    const step = batch.hatcher
      ? `Move to ${incubatorName(incubators, batch.hatcher.id)}`
      : 'Stop turning';
    return {
      title: `Lock down ${name}`,
      hint: `${step} · humidity ${plan.lockdown.humidity}\u00a0%`,
      late,
    };
  }
  return { title: `${kind === 'candle' ? 'Candle' : 'Weigh'} ${name}`, hint: `Day ${day}`, late };
}

export function taskWords(task: Task, surroundings: Surroundings): TaskWords {
  if (task.kind === 'turn') {
    const [only, ...others] = task.batches;
    const eggs = only && others.length === 0 ? eggsOf(only) : `${task.batches.length} batches`;
    return { title: `Turn ${eggs}`, hint: 'At least three times' };
  }
  if (task.kind === 'brooderCheck') {
    const target = surroundings.format.temperature(heatOn(task.brooder, task.date));
    return { title: `Check ${task.brooder.name}`, hint: `Water, feed and ${target}` };
  }
  return batchWords(task, surroundings);
}
