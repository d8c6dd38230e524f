import { type ClockTime, momentAt, toCalendarDate, toInstant } from '@/lib/dates/calendar';
import { distinctTitle } from '@/lib/farm/names';
import type { Farm } from '@/lib/records/farm';
import type { Settings } from '@/lib/records/settings';
import { batchAdvice, brooderAdvice } from '@/lib/reminders/advice';
import { isCritical, type Reminder } from '@/lib/reminders/reminder';
import { allTurningTimes } from '@/lib/reminders/turning-times';
import { batchChores, brooderChores, type Chore } from '@/lib/schedule/chores';
import { isRunning } from '@/lib/schedule/status';
import type { Region } from '@/lib/services/region';
import { createFormat } from '@/lib/units/format';

export const CRITICAL_TIME: ClockTime = '08:00';

interface Source extends Pick<Reminder, 'id' | 'target' | 'subject'> {
  chores: Chore[];
  adviceFor(chore: Chore): string;
}

function timesOf(chore: Chore, settings: Settings): ClockTime[] {
  // Weighing takes the place of candling for eggs too dark to see into, and shares its switch.
  if (!settings.enabledKinds.includes(chore.kind === 'weigh' ? 'candle' : chore.kind)) return [];
  if (isCritical(chore)) return [CRITICAL_TIME];
  return chore.kind === 'turn' ? allTurningTimes(settings) : [settings.reminderTime];
}

function remindersOf(source: Source, settings: Settings, now: Date): Reminder[] {
  const { id, target, subject, chores, adviceFor } = source;
  const today = toCalendarDate(now);
  return chores
    .filter(({ done, date }) => !done && date >= today)
    .flatMap((chore) =>
      timesOf(chore, settings).map((time) => ({
        id: `${id}/${chore.kind}/${chore.date}/${time}`,
        kind: chore.kind,
        fireAt: toInstant(momentAt(chore.date, time)),
        target,
        subject,
        advice: adviceFor(chore),
      })),
    )
    .filter(({ fireAt }) => fireAt > now);
}

/** Every reminder still to come, for the running batches and brooders. */
export function farmReminders(farm: Farm, region: Region, now: Date): Reminder[] {
  const format = createFormat({ ...region, unit: farm.settings.unit });
  const running = farm.batches.filter(isRunning);
  const batches = running.map((batch): Source => ({
    id: batch.id,
    target: { batchId: batch.id },
    subject: distinctTitle(batch, running),
    chores: batchChores(batch),
    adviceFor: (chore) => batchAdvice(chore, batch, farm.incubators, format),
  }));
  const brooders = farm.brooders
    .filter(({ endedOn }) => !endedOn)
    .map((brooder): Source => ({
      id: brooder.id,
      target: { brooderId: brooder.id },
      subject: brooder.name,
      chores: brooderChores(brooder),
      adviceFor: (chore) => brooderAdvice(chore, brooder, format),
    }));
  return [...batches, ...brooders].flatMap((source) => remindersOf(source, farm.settings, now));
}
