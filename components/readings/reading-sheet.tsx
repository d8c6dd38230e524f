import type { ReactElement } from 'react';

import type { Batch } from '@/lib/records/batch';

export default function ReadingSheet(_props: {
  batches: Batch[];
  onClose: () => void;
}): ReactElement | null {
  return null;
}
