import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { BatchCard } from '@/components/batches/batch-card';
import { BrooderCard } from '@/components/brooders/brooder-card';
import { isBatch, type ShelfItem } from '@/lib/batches/shelves';

const GUTTER = { paddingHorizontal: 16, paddingBottom: 24 };
// One screenful, drawn in one pass. FlashList would measure and redraw before the first paint.
const FIRST_CARDS = { alone: 4, underHeader: 2 };
const SCREENFULS_KEPT = 5;

function drawCard({ item }: { item: ShelfItem }): ReactElement {
  return (
    <View className="pt-3">
      {isBatch(item) ? <BatchCard batch={item} /> : <BrooderCard brooder={item} />}
    </View>
  );
}

interface ShelfListProps {
  items: ShelfItem[];
  header: ReactElement | null;
  footer: ReactElement | null;
  empty: ReactElement;
}

export function ShelfList({ items, header, footer, empty }: ShelfListProps): ReactElement {
  return (
    <FlatList
      data={items}
      renderItem={drawCard}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListFooterComponent={items.length > 0 ? footer : null}
      ListEmptyComponent={empty}
      contentContainerStyle={GUTTER}
      initialNumToRender={header ? FIRST_CARDS.underHeader : FIRST_CARDS.alone}
      maxToRenderPerBatch={FIRST_CARDS.alone}
      windowSize={SCREENFULS_KEPT}
      keyboardShouldPersistTaps="handled"
    />
  );
}
