import type { GuideId } from '@/constants/guides/titles';
import type { CalendarDate } from '@/lib/dates/calendar';
import type { BirdGroup } from '@/lib/records/kinds';
import { dayOfDate, planOf, type PlanSource } from '@/lib/schedule/plan';

const SETTLING_DAYS = 3;
const FIRST_WEEK = 7;

const GROUP_GUIDES: Partial<Record<BirdGroup, GuideId>> = {
  duck: 'waterfowl',
  goose: 'waterfowl',
  ratite: 'ratites',
  parrot: 'parrots',
  finch: 'parrots',
  pigeon: 'parrots',
};

/** The most useful article for a batch that is planned or still in the incubator. */
export function guideForDay(batch: PlanSource, today: CalendarDate): GuideId {
  const plan = planOf(batch);
  const day = dayOfDate(plan.setDate, today);
  if (day < 1) return 'choosing-eggs';
  if (today > plan.dueDate) return 'late-hatch';
  if (today >= plan.hatchDate) return 'hatch-day';
  if (today >= plan.lockdownDate) return 'lockdown';
  if (plan.candlingDays.includes(day)) return 'candling';
  if (plan.weighingDays.includes(day)) return 'weighing-eggs';
  const groupGuide = GROUP_GUIDES[batch.bird.group];
  if (groupGuide) return groupGuide;
  if (day <= SETTLING_DAYS) return 'temperature';
  return day <= FIRST_WEEK ? 'turning' : 'humidity';
}
