import { useNavigation } from '@react-navigation/native';
import { lazy, type ReactElement, Suspense, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { BackupNudge } from '@/components/backup/backup-nudge';
import { EmptyShelf } from '@/components/batches/empty-shelf';
import { ShelfList } from '@/components/batches/shelf-list';
import { Welcome } from '@/components/batches/welcome';
import { PermissionBanner } from '@/components/reminders/permission-banner';
import { TodayCard } from '@/components/today/today-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { Segments } from '@/components/ui/segments';
import { useFarm } from '@/context/farm-context';
import { useToday } from '@/context/today-context';
import { inListOrder, type Shelf, SHELF_NAMES, SHELVES, shelvesOf } from '@/lib/batches/shelves';

const BrooderSheet = lazy(() => import('@/components/brooders/brooder-sheet'));

export default function BatchesScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const batches = useFarm((farm) => farm.batches);
  const brooders = useFarm((farm) => farm.brooders);
  const incubators = useFarm((farm) => farm.incubators);
  const [shelf, setShelf] = useState<Shelf>('active');
  const [typed, setTyped] = useState('');
  const [addingBrooder, setAddingBrooder] = useState(false);
  const query = useDeferredValue(typed.trim());
  const shelves = shelvesOf({ batches, brooders, incubators }, query);

  // Each turns to the shelf where the new record will be, so that it shows on the way back.
  const starters = {
    onStartBatch: () => {
      setTyped('');
      setShelf('active');
      navigation.navigate('NewBatch');
    },
    onStartBrooder: () => {
      setShelf('brooding');
      setAddingBrooder(true);
    },
  };

  const toolbar = (
    <>
      <SearchBox label="Search batches" value={typed} onChange={setTyped} />
      <Segments
        label="Batches"
        options={SHELVES.map((value) => ({
          value,
          label: SHELF_NAMES[value],
          count: shelves[value].length,
        }))}
        value={shelf}
        onChange={setShelf}
      />
    </>
  );
  const notices = (
    <View className="gap-3 pt-2">
      <PermissionBanner />
      <BackupNudge />
      <TodayCard />
    </View>
  );
  const boughtChicks = (
    <Button
      label="Brood bought chicks"
      icon="plus"
      variant="soft"
      onPress={starters.onStartBrooder}
      className="mt-3"
    />
  );

  return (
    <>
      {batches.length + brooders.length === 0 ? (
        <Screen title="Batches">
          <Welcome {...starters} />
        </Screen>
      ) : (
        <Screen
          title="Batches"
          right={
            <Button label="Start batch" icon="plus" size="sm" onPress={starters.onStartBatch} />
          }
          toolbar={toolbar}
          scroll={false}
        >
          <ShelfList
            key={shelf}
            items={inListOrder(shelves, shelf, today)}
            header={shelf === 'active' && !query ? notices : null}
            footer={shelf === 'brooding' && !query ? boughtChicks : null}
            empty={
              <EmptyShelf
                shelf={shelf}
                shelves={shelves}
                searching={query !== ''}
                onShow={setShelf}
                {...starters}
              />
            }
          />
        </Screen>
      )}
      {addingBrooder && (
        <Suspense>
          <BrooderSheet onClose={() => setAddingBrooder(false)} />
        </Suspense>
      )}
    </>
  );
}
