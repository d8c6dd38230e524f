import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { useToday } from '@/context/today-context';
import { dayOfDate, planOf, type PlanSource } from '@/lib/schedule/plan';
import { dayCounter } from '@/lib/schedule/status';

interface BatchProgressProps {
  batch: PlanSource;
}

/** How far along a running batch is, with a mark for each candling, the lockdown and the hatch. */
export function BatchProgress({ batch }: BatchProgressProps): ReactElement {
  const today = useToday();
  const plan = planOf(batch);
  const share = (day: number): number => day / plan.incubationDays;
  return (
    <ProgressBar
      label={dayCounter(plan, today)}
      value={share(dayOfDate(plan.setDate, today))}
      marks={[
        ...plan.candlingDays.map((day) => ({ at: share(day), tone: 'info' as const })),
        { at: share(plan.lockdownDay), tone: 'accent' },
        { at: 1, tone: 'warning' },
      ]}
      className="my-1 mr-1.5"
    />
  );
}
