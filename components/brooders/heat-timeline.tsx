import type { ReactElement } from 'react';

import { SectionCard } from '@/components/ui/section-card';
import { type Period, Timeline } from '@/components/ui/timeline';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { brooderWeeks, weekOn } from '@/lib/brooders/heat-plan';
import { dateRange } from '@/lib/dates/format';
import type { Brooder } from '@/lib/records/brooder';

interface HeatTimelineProps {
  brooder: Brooder;
  onGuide: () => void;
}

export function HeatTimeline({ brooder, onGuide }: HeatTimelineProps): ReactElement {
  const format = useFormat();
  const thisWeek = weekOn(brooder, useToday());

  function stateOf(week: number): Period['state'] {
    if (brooder.endedOn || week < thisWeek) return 'past';
    return week === thisWeek ? 'current' : 'future';
  }

  return (
    <SectionCard
      title="Heat plan"
      subtitle={`Down ${format.temperatureStep(brooder.bird.brooderDropC)} a week`}
      icon="lamp"
      tone="warning"
      action={{ label: 'Guide', onPress: onGuide }}
    >
      <Timeline
        currentLabel="This week"
        periods={brooderWeeks(brooder).map(({ week, from, to, tempC }) => ({
          key: from,
          title: `Week ${week}`,
          hint: dateRange(from, to),
          value: format.temperature(tempC),
          state: stateOf(week),
        }))}
      />
    </SectionCard>
  );
}
