import type { ReactElement } from 'react';

import type { Brooder } from '@/lib/records/brooder';

export function BrooderCard(_props: { brooder: Brooder }): ReactElement | null {
  return null;
}
