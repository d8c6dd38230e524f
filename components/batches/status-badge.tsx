import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import { type BatchStatus, STATUS_NAMES } from '@/lib/schedule/status';

const LOOKS: Record<BatchStatus, { tone: Tone; icon: IconName }> = {
  planned: { tone: 'info', icon: 'calendar' },
  incubating: { tone: 'primary', icon: 'egg' },
  lockdown: { tone: 'accent', icon: 'lock' },
  hatching: { tone: 'warning', icon: 'chick' },
  brooding: { tone: 'warning', icon: 'lamp' },
  finished: { tone: 'neutral', icon: 'check' },
  abandoned: { tone: 'danger', icon: 'slash' },
};

interface StatusBadgeProps {
  status: BatchStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  return <Badge label={STATUS_NAMES[status]} {...LOOKS[status]} />;
}
