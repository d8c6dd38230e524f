import type { ReactElement } from 'react';

import type { Batch } from '@/lib/records/batch';

export default function MoneyTab(_props: { batch: Batch }): ReactElement | null {
  return null;
}
