import type { Option } from '@/components/ui/option';
import type { Yardstick } from '@/lib/dashboard/compare';

export const YARDSTICKS: readonly Option<Yardstick>[] = [
  { value: 'hatchRate', label: 'Hatch rate' },
  { value: 'costPerChick', label: 'Cost per chick' },
  { value: 'profit', label: 'Profit' },
];
