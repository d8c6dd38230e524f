import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ComparedGroupCard } from '@/components/dashboard/compared-group-card';
import { YARDSTICKS } from '@/components/dashboard/yardsticks';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import type { Option } from '@/components/ui/option';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useShownFarm } from '@/hooks/use-shown-farm';
import { compareBy, FEW_EGGS, type Grouping, type Yardstick } from '@/lib/dashboard/compare';

const GROUPINGS: readonly Option<Grouping>[] = [
  { value: 'bird', label: 'Bird' },
  { value: 'breed', label: 'Breed' },
  { value: 'incubator', label: 'Incubator' },
  { value: 'eggSource', label: 'Egg source' },
  { value: 'year', label: 'Year' },
];

const ALL_BIRDS = { value: 'all', label: 'All birds' };

export default function CompareScreen(): ReactElement {
  const farm = useShownFarm();
  const [grouping, setGrouping] = useState<Grouping>('bird');
  const [yardstick, setYardstick] = useState<Yardstick>('hatchRate');
  const [birdId, setBirdId] = useState(ALL_BIRDS.value);

  const byBird = compareBy(farm, 'bird', yardstick);
  const birds = byBird
    .map(({ key, name }) => ({ value: key, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
  // Quail and geese in one figure would hide how an incubator or a supplier did.
  const batches = farm.batches.filter(
    ({ bird }) => birdId === ALL_BIRDS.value || bird.id === birdId,
  );
  const groups =
    grouping === 'bird' ? byBird : compareBy({ ...farm, batches }, grouping, yardstick);

  if (byBird.length === 0) {
    return (
      <Screen title="Compare">
        <EmptyState
          icon="sliders"
          title="Nothing to compare yet"
          body="Record a hatch to see which birds, breeds and incubators do best for you."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Compare"
      scroll={false}
      toolbar={
        <Segments label="Compare by" options={GROUPINGS} value={grouping} onChange={setGrouping} />
      }
    >
      <FlashList
        key={grouping}
        data={groups}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <ComparedGroupCard group={item} rankedBy={yardstick} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-2">
            {grouping !== 'bird' && birds.length > 1 && (
              <Select
                label="Birds included"
                options={[ALL_BIRDS, ...birds]}
                value={birdId}
                onChange={setBirdId}
              />
            )}
            <Text aria-hidden variant="overline" className="-mb-1 px-1">
              Rank by
            </Text>
            <Chips label="Rank by" options={YARDSTICKS} value={yardstick} onChange={setYardstick} />
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" className="px-1 pb-8">
            Under each figure are the eggs behind it; with fewer than {FEW_EGGS}, chance plays a
            large part. Cost per chick counts only hatches with a cost recorded. Batches still to
            hatch are left out.
          </Text>
        }
      />
    </Screen>
  );
}
