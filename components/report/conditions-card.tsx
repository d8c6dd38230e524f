import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/detail-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { ConditionLine } from '@/lib/report/condition-lines';

interface ConditionsCardProps {
  conditions: readonly ConditionLine[];
}

export function ConditionsCard({ conditions }: ConditionsCardProps): ReactElement {
  return (
    <SectionCard
      title="How conditions held"
      subtitle="Against each day’s targets"
      icon="thermometer"
      tone="info"
    >
      {conditions.map(({ steady, ...line }) => (
        <DetailRow key={line.label} {...line} tone={steady ? 'primary' : 'danger'} />
      ))}
      {conditions.length === 0 && (
        <Text variant="muted">
          No readings or weights were recorded. If you noted them elsewhere, you can still add them
          in the batch’s Log.
        </Text>
      )}
    </SectionCard>
  );
}
