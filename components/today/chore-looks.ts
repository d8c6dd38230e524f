import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/palette';
import type { ChoreKind } from '@/lib/schedule/chores';

export const CHORE_LOOKS: Record<ChoreKind, { icon: IconName; tone: Tone }> = {
  turn: { icon: 'rotate-cw', tone: 'primary' },
  candle: { icon: 'sun', tone: 'info' },
  weigh: { icon: 'scales', tone: 'info' },
  lockdown: { icon: 'lock', tone: 'accent' },
  hatch: { icon: 'chick', tone: 'warning' },
  brooderCheck: { icon: 'lamp', tone: 'warning' },
};
