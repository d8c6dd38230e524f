import type { ReactElement } from 'react';

import { BatchResultRow } from '@/components/dashboard/batch-result-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import type { Ranking } from '@/lib/dashboard/ranking';

const inset = 'rounded-xl border border-border px-3';

interface BestAndWorstCardProps {
  ranking: Ranking;
}

export function BestAndWorstCard({
  ranking: { ranked, best, worst },
}: BestAndWorstCardProps): ReactElement {
  const format = useFormat();
  return (
    <SectionCard
      title="Best and worst"
      subtitle={worst ? `By profit, of ${format.count(ranked)} finished batches` : 'By profit'}
      icon="award"
    >
      {best && (
        <BatchResultRow
          batch={best}
          overline={worst ? 'Best batch' : 'Best so far'}
          className={inset}
        />
      )}
      {worst ? (
        <BatchResultRow batch={worst} overline="Worst batch" className={inset} />
      ) : (
        <Text variant="muted">
          A batch is ranked once it has hatched, any brooding has ended and it has a cost or a sale.
        </Text>
      )}
    </SectionCard>
  );
}
