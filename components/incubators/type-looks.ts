import type { IconName } from '@/components/ui/icon';
import type { IncubatorType } from '@/lib/records/kinds';

export const TYPE_LOOKS: Record<IncubatorType, { icon: IconName; hint: string }> = {
  stillAir: { icon: 'box', hint: 'A heater and no fan' },
  forcedAir: { icon: 'wind', hint: 'A fan spreads the heat' },
  cabinet: { icon: 'server', hint: 'Stacked trays and a fan' },
  automatic: { icon: 'refresh-cw', hint: 'A fan, and turns the eggs' },
};
