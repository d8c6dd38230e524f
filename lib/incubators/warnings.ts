import type { Caution } from '@/lib/birds/cautions';
import { type CalendarDate, shiftDate } from '@/lib/dates/calendar';
import { shortDate } from '@/lib/dates/format';
import { withRecord } from '@/lib/farm/edits';
import { datedTitle } from '@/lib/farm/names';
import { usesMachine } from '@/lib/incubators/machines';
import {
  daysAhead,
  peakLoad,
  sharedDays,
  type Span,
  spanText,
  type Stay,
  staysIn,
} from '@/lib/incubators/occupancy';
import type { Batch } from '@/lib/records/batch';
import type { Farm } from '@/lib/records/farm';
import type { Incubator } from '@/lib/records/incubator';
import { compareText, counted } from '@/lib/text';

interface Clash extends Span {
  hatching: Stay;
  younger: Stay;
}

function clashOf(hatching: Stay, younger: Stay): Clash | undefined {
  if (hatching.plan.lockdown.humidity <= younger.plan.incubation.humidity) return undefined;
  const days = sharedDays(
    { from: hatching.plan.lockdownDate, to: hatching.to },
    { from: younger.from, to: shiftDate(younger.plan.lockdownDate, -1) },
  );
  return days && { ...days, hatching, younger };
}

function humidityWarning(
  machine: Incubator,
  stays: readonly Stay[],
  today: CalendarDate,
  own?: Stay,
): Caution | undefined {
  const [first, ...later] = stays
    .flatMap((hatching) => stays.flatMap((younger) => clashOf(hatching, younger) ?? []))
    .filter(
      ({ to, hatching, younger }) => to >= today && (!own || [hatching, younger].includes(own)),
    )
    .sort((a, b) => compareText(a.from, b.from));
  if (!first) return undefined;
  const { hatching, younger } = first;
  const called = (stay: Stay): string => (stay === own ? 'this batch' : datedTitle(stay.batch));
  const more =
    later.length > 0
      ? ` ${counted(later.length, 'more overlap follows', 'more overlaps follow')}.`
      : '';
  return {
    tone: 'warning',
    title: 'Lockdown humidity will reach younger eggs',
    body: `On ${spanText(first)}, ${called(hatching)} needs ${hatching.plan.lockdown.humidity} % in ${machine.name} while ${called(younger)} still needs ${younger.plan.incubation.humidity} %.${more} A separate hatcher avoids this.`,
  };
}

function capacityWarning(
  machine: Incubator,
  stays: readonly Stay[],
  span: Span,
): Caution | undefined {
  const { from, eggs } = peakLoad(stays, span);
  if (eggs <= machine.capacity) return undefined;
  return {
    tone: 'warning',
    title: `${counted(eggs - machine.capacity, 'egg')} over capacity`,
    body: `${machine.name} holds ${machine.capacity}, and would have ${eggs} in it on ${shortDate(from)}. Check that they will fit.`,
  };
}

/** Crowding and clashing humidity from today on: all of it, or only what touches one batch. */
export function machineWarnings(
  machine: Incubator,
  batches: readonly Batch[],
  today: CalendarDate,
  only?: Batch,
): Caution[] {
  const stays = staysIn(batches, machine.id, today);
  const own = stays.find(({ batch }) => batch === only);
  if (only && !own) return [];
  const ahead = daysAhead(stays, today);
  return [
    capacityWarning(machine, stays, (own && sharedDays(own, ahead)) ?? ahead),
    humidityWarning(machine, stays, today, own),
  ].filter((warning) => warning !== undefined);
}

/** What saving this new or edited batch would bring about. None of it blocks the save. */
export function sharingWarnings(farm: Farm, batch: Batch, today: CalendarDate): Caution[] {
  const batches = withRecord(farm.batches, batch);
  return farm.incubators
    .filter(({ id }) => usesMachine(batch, id))
    .flatMap((machine) => machineWarnings(machine, batches, today, batch));
}
