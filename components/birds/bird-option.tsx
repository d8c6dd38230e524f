import { BirdMark } from '@/components/birds/bird-mark';
import type { Option } from '@/components/ui/option';
import type { Bird } from '@/lib/records/bird';

export function birdOption({ id, name, group, incubationDays }: Bird): Option {
  return {
    value: id,
    label: name,
    hint: `${incubationDays} days`,
    leading: <BirdMark group={group} size={32} />,
  };
}
