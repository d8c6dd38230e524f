import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chips } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import type { Option } from '@/components/ui/option';
import { SelectSheet } from '@/components/ui/select-sheet';
import { useFarm } from '@/context/farm-context';
import { birdNames } from '@/lib/stories/feed';

function optionsOf(names: string[]): Option[] {
  return [...new Set(['', ...names])].map((name) => ({ value: name, label: name || 'All birds' }));
}

interface BirdFilterProps {
  /** "" is every bird. */
  value: string;
  onChange: (bird: string) => void;
}

export function BirdFilter({ value, onChange }: BirdFilterProps): ReactElement {
  const names = birdNames(useFarm(({ birds }) => birds).map(({ name }) => name));
  const [searching, setSearching] = useState(false);
  // A bird found by search moves to the front, where its chip can be seen.
  const [found, setFound] = useState('');

  return (
    <View className="flex-row items-center gap-2">
      <Chips
        key={found}
        label="Bird"
        options={optionsOf([found, ...names])}
        value={value}
        onChange={onChange}
        className="mr-0 flex-1"
      />
      <IconButton
        icon="search"
        tone="neutral"
        label="Find a bird"
        onPress={() => setSearching(true)}
        className="rounded-full"
      />
      {searching && (
        <SelectSheet
          label="Find a bird"
          options={optionsOf(names)}
          value={value}
          onChange={(bird) => {
            setFound(bird);
            onChange(bird);
          }}
          onClose={() => setSearching(false)}
        />
      )}
    </View>
  );
}
