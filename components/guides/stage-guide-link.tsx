import type { ReactElement } from 'react';

import { GuideLink } from '@/components/guides/guide-link';
import { useToday } from '@/context/today-context';
import { guideForDay } from '@/lib/guides/guide-for-day';
import type { Batch } from '@/lib/records/batch';

interface StageGuideLinkProps {
  batch: Batch;
}

export function StageGuideLink({ batch }: StageGuideLinkProps): ReactElement {
  const today = useToday();
  return <GuideLink guideId={guideForDay(batch, today)} />;
}
