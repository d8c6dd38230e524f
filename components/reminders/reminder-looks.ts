import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { ChoreKind } from '@/lib/schedule/chores';

export const REMINDER_LOOKS: Record<ChoreKind, { icon: IconName; tone: Tone }> = {
  turn: { icon: 'refresh-cw', tone: 'info' },
  candle: { icon: 'sun', tone: 'warning' },
  weigh: { icon: 'bar-chart-2', tone: 'warning' },
  lockdown: { icon: 'lock', tone: 'accent' },
  hatch: { icon: 'egg', tone: 'primary' },
  brooderCheck: { icon: 'chick', tone: 'warning' },
};
