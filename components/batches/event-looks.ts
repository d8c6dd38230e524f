import { CHORE_LOOKS } from '@/components/today/chore-looks';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { EventKind } from '@/lib/batches/next-event';

export const EVENT_LOOKS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  set: { icon: 'egg', tone: 'primary' },
  ...CHORE_LOOKS,
};
