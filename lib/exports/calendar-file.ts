import { createEvents, type DateArray, type EventAttributes } from 'ics';

import { type CalendarDate, shiftDate } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import type { ExportedFile, ExportJob } from '@/lib/exports/export-job';
import { batchTitle, incubatorName } from '@/lib/farm/names';
import type { Batch } from '@/lib/records/batch';
import { batchChores, type ChoreKind } from '@/lib/schedule/chores';
import { machineIdOn, planOf } from '@/lib/schedule/plan';
import { hatchWindow } from '@/lib/schedule/status';
import { counted } from '@/lib/text';

function wholeDay(date: CalendarDate): DateArray {
  return date.split('-').map(Number) as DateArray;
}

function eventsOf(batch: Batch, { store, format, now }: ExportJob): EventAttributes[] {
  const { incubators } = store.state.getState().farm;
  return batchChores(batch).flatMap(({ kind, day, date }): EventAttributes[] => {
    const plan = planOf(batch);
    const { tempC, humidity } = plan.lockdown;
    const wording: Partial<Record<ChoreKind, [title: string, advice: string]>> = {
      candle: ['Candling', 'Candle the eggs and count those still developing.'],
      lockdown: [
        'Lockdown',
        `Stop turning. Hold ${format.temperature(tempC)} and ${humidity} % humidity.`,
      ],
      hatch: ['Hatch', `Chicks are expected ${hatchWindow(plan)}. Keep the lid shut.`],
    };
    const [title, advice] = wording[kind] ?? [];
    if (!title) return [];
    // An id holds no date, and the sequence grows, so a calendar moves an event and does not repeat it.
    const which = kind === 'candle' ? `candle-${plan.candlingDays.indexOf(day) + 1}` : kind;
    return [
      {
        uid: `${batch.id}-${which}@pipday`,
        sequence: Math.floor(now.getTime() / 10_000),
        title: `${title}: ${batchTitle(batch)}`,
        description: `Day ${day} of ${plan.incubationDays}. ${advice}\n${counted(batch.eggsSet, 'egg')} set on ${longDate(batch.setDate)}.`,
        location: incubatorName(incubators, machineIdOn(batch, date)),
        start: wholeDay(date),
        end: wholeDay(shiftDate(kind === 'hatch' ? plan.dueDate : date, 1)),
        transp: 'TRANSPARENT',
      },
    ];
  });
}

/** Candling, lockdown and the hatch window of each running batch, as all-day events. */
export function calendarFile(name: string, job: ExportJob): ExportedFile {
  const events = job.batches.flatMap((batch) => eventsOf(batch, job));
  const { error, value } = createEvents(events, {
    productId: '-//Pipday//Hatches//EN',
    calName: 'Pipday',
  });
  if (!value) throw error;
  return {
    file: { name, mimeType: 'text/calendar', bytes: new TextEncoder().encode(value) },
    contents: counted(events.length, 'event'),
  };
}
