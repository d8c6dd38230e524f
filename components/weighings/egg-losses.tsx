import type { ReactElement } from 'react';

import { Accordion } from '@/components/ui/accordion';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/context/format-context';
import { adviceFor, projectedLoss, type WeightOutlook } from '@/lib/weighings/outlook';

const PACES = { raise: ' (fast)', lower: ' (slow)', hold: '' };

interface EggLossesProps {
  outlook: WeightOutlook;
  incubationDays: number;
}

export function EggLosses({ outlook, incubationDays }: EggLossesProps): ReactElement {
  const { percent, fieldText } = useFormat();
  return (
    <Accordion title="Each egg" hint="Projected loss at full term">
      {outlook.eggs.map((egg) => {
        const projected = projectedLoss(egg, incubationDays);
        const pace = PACES[adviceFor(projected, outlook.targetPercent)];
        return (
          <DetailRow
            key={egg.number}
            label={`Egg ${egg.number}`}
            value={percent(projected) + pace}
            tone={pace ? 'warning' : undefined}
            hint={`${fieldText(egg.grams)} g, ${percent(egg.percent)} lost so far`}
          />
        );
      })}
      <Text variant="caption">
        Single eggs vary widely and still hatch. Set the humidity by the batch.
      </Text>
    </Accordion>
  );
}
