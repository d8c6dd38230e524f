import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BatchCard } from '@/components/batches/batch-card';
import { BrooderCard } from '@/components/brooders/brooder-card';
import { isBatch, type ShelfItem } from '@/lib/batches/shelves';

const GUTTER = { paddingHorizontal: 16, paddingBottom: 24 };
// Otherwise a batch that joins the top of the list would be scrolled out of sight.
const FROM_THE_TOP = { disabled: true };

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
    <FlashList
      data={items}
      renderItem={drawCard}
      keyExtractor={({ id }) => id}
      getItemType={(item) => (isBatch(item) ? 'batch' : 'brooder')}
      ListHeaderComponent={header}
      ListFooterComponent={items.length > 0 ? footer : null}
      ListEmptyComponent={empty}
      contentContainerStyle={GUTTER}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}
