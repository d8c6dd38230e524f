import { type CalendarDate, daysBetween, shiftDate } from '@/lib/dates/calendar';
import { relativeDay, shortDate } from '@/lib/dates/format';
import { chicksLeft } from '@/lib/hatch/counts';
import { type Rate, rate } from '@/lib/hatch/rates';
import type { Bird } from '@/lib/records/bird';
import type { Brooder } from '@/lib/records/brooder';
import { BROODING_WEEKS } from '@/lib/schedule/chores';
import { dayNumbers } from '@/lib/schedule/plan';
import { roundTo } from '@/lib/units/rounding';

interface BrooderWeek {
  week: number;
  from: CalendarDate;
  to: CalendarDate;
  tempC: number;
}

function heatInWeek(bird: Bird, week: number): number {
  const stepped = bird.brooderStartTempC - (week - 1) * bird.brooderDropC;
  // Tenths of a degree Celsius would show a figure typed as 98 °F as 98.1.
  return roundTo(Math.max(bird.brooderFloorC, stepped), 4);
}

/** Below 1 before the start, and above the plan's last week after it. */
export function weekOn({ startDate }: Brooder, date: CalendarDate): number {
  return Math.floor(daysBetween(startDate, date) / 7) + 1;
}

export function heatOn(brooder: Brooder, date: CalendarDate): number {
  return heatInWeek(brooder.bird, Math.max(1, weekOn(brooder, date)));
}

export function brooderWeeks({ bird, startDate }: Brooder): BrooderWeek[] {
  return dayNumbers(1, BROODING_WEEKS).map((week) => {
    const from = shiftDate(startDate, (week - 1) * 7);
    return { week, from, to: shiftDate(from, 6), tempC: heatInWeek(bird, week) };
  });
}

/** "Starts tomorrow", "Week 2 of 6", "All 6 weeks done", "Ended 3 May". */
export function weekCounter(brooder: Brooder, today: CalendarDate): string {
  if (brooder.endedOn) return `Ended ${shortDate(brooder.endedOn)}`;
  const week = weekOn(brooder, today);
  if (week < 1) return `Starts ${relativeDay(brooder.startDate, today)}`;
  return week > BROODING_WEEKS
    ? `All ${BROODING_WEEKS} weeks done`
    : `Week ${week} of ${BROODING_WEEKS}`;
}

export function survivalOf(brooder: Brooder): Rate {
  return rate(chicksLeft(brooder), brooder.chicks);
}
