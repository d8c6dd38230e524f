import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/detail-row';
import { SectionCard } from '@/components/ui/section-card';
import { useFormat } from '@/context/format-context';
import { useToday } from '@/context/today-context';
import { shortDate } from '@/lib/dates/format';
import { loadsFrom, spanText, type Stay } from '@/lib/incubators/occupancy';
import { placesText } from '@/lib/incubators/wording';

interface FreePlacesCardProps {
  capacity: number;
  stays: readonly Stay[];
}

export function FreePlacesCard({ capacity, stays }: FreePlacesCardProps): ReactElement {
  const format = useFormat();
  const loads = loadsFrom(stays, useToday());
  return (
    <SectionCard title="Free places" subtitle="Room for your next set" icon="egg">
      {loads.map(({ from, to, eggs }) => (
        <DetailRow
          key={from}
          label={to ? spanText({ from, to }) : `From ${shortDate(from)}`}
          value={placesText(capacity, eggs, format)}
          tone={eggs > capacity ? 'danger' : undefined}
        />
      ))}
    </SectionCard>
  );
}
