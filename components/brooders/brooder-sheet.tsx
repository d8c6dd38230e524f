import type { ReactElement } from 'react';

import type { Batch } from '@/lib/records/batch';

export default function BrooderSheet(_props: {
  batch?: Batch;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
