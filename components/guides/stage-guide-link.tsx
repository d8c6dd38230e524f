import type { ReactElement } from 'react';

import type { Batch } from '@/lib/records/batch';

export function StageGuideLink(_props: { batch: Batch }): ReactElement | null {
  return null;
}
