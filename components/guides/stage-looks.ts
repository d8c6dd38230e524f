import type { IconName } from '@/components/ui/icon';
import type { StageName } from '@/constants/guides/guide';
import type { Tone } from '@/constants/palette';

export const STAGE_LOOKS: Record<StageName, { icon: IconName; tone: Tone }> = {
  Setting: { icon: 'egg', tone: 'primary' },
  Incubating: { icon: 'thermometer', tone: 'primary' },
  Candling: { icon: 'sun', tone: 'info' },
  Lockdown: { icon: 'lock', tone: 'accent' },
  Hatch: { icon: 'chick', tone: 'warning' },
  Brooding: { icon: 'lamp', tone: 'warning' },
};
