import type { Farm, FarmData } from '@/lib/records/farm';
import { REMINDER_KINDS } from '@/lib/records/kinds';
import type { Region } from '@/lib/services/region';

export function emptyFarm({ unit, currency }: Pick<Region, 'unit' | 'currency'>): Farm {
  return {
    settings: {
      unit,
      currency,
      theme: 'system',
      reminderTime: '08:00',
      turningTimes: [],
      enabledKinds: [...REMINDER_KINDS],
    },
    birds: [],
    incubators: [],
    batches: [],
    brooders: [],
  };
}

export function emptyLogs(): FarmData['logs'] {
  return { readings: {}, weighings: {}, turns: {}, intervals: {} };
}
