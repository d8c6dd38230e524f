import type { ReactElement } from 'react';

import type { BirdGroup } from '@/lib/records/kinds';

export function BirdMark(_props: { group: BirdGroup; size?: number }): ReactElement | null {
  return null;
}
