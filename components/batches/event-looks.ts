import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { EventKind } from '@/lib/batches/next-event';

export const EVENT_LOOKS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  set: { icon: 'egg', tone: 'primary' },
  candle: { icon: 'sun', tone: 'info' },
  weigh: { icon: 'trending-down', tone: 'info' },
  lockdown: { icon: 'lock', tone: 'accent' },
  hatch: { icon: 'chick', tone: 'warning' },
};
