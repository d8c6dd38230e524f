import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BirdMark } from '@/components/birds/bird-mark';
import { NoBirdFound } from '@/components/birds/no-bird-found';
import { PresetSheet } from '@/components/birds/preset-sheet';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { useFarm } from '@/context/farm-context';
import { useFormat } from '@/context/format-context';
import { searchBirds } from '@/lib/birds/catalogue';
import { PRESET_BIRDS } from '@/lib/birds/presets';
import type { Bird } from '@/lib/records/bird';

export default function BirdsScreen(): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const birds = useFarm((farm) => farm.birds);
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState<Bird | null>(null);
  const custom = searchBirds(birds, query);
  const presets = searchBirds(PRESET_BIRDS, query);

  function row(bird: Bird): ReactElement {
    return (
      <ListRow
        key={bird.id}
        leading={<BirdMark group={bird.group} size={40} />}
        title={bird.name}
        hint={`${bird.incubationDays} days · ${format.temperature(bird.tempByType.forcedAir)} · ${bird.humidityIncubation} %`}
        onPress={() =>
          bird.isCustom ? navigation.navigate('BirdEditor', { birdId: bird.id }) : setShown(bird)
        }
      />
    );
  }

  function add(): void {
    setQuery('');
    navigation.navigate('BirdEditor');
  }

  return (
    <Screen
      title="Birds"
      className="gap-6"
      toolbar={<SearchBox label="Search birds" value={query} onChange={setQuery} />}
      footer={<Button label="Add a custom bird" icon="plus" size="lg" onPress={add} />}
    >
      {custom.length > 0 && <RowGroup title="Your birds">{custom.map(row)}</RowGroup>}
      {presets.length > 0 && (
        <RowGroup
          title="Built in"
          hint="These are starting points. Your incubator’s manual comes first."
        >
          {presets.map(row)}
        </RowGroup>
      )}
      {custom.length + presets.length === 0 && <NoBirdFound />}
      {shown && <PresetSheet bird={shown} onClose={() => setShown(null)} />}
    </Screen>
  );
}
