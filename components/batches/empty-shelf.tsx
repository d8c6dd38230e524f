import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { type Shelf, SHELF_NAMES, SHELVES, type Shelves } from '@/lib/batches/shelves';

interface EmptyShelfProps {
  shelf: Shelf;
  shelves: Shelves;
  searching: boolean;
  onShow: (shelf: Shelf) => void;
  onStartBatch: () => void;
  onStartBrooder: () => void;
}

export function EmptyShelf({
  shelf,
  shelves,
  searching,
  onShow,
  onStartBatch,
  onStartBrooder,
}: EmptyShelfProps): ReactElement {
  if (searching) {
    const other = SHELVES.find((name) => shelves[name].length > 0);
    return (
      <EmptyState
        icon="search"
        title={other ? `No match under ${SHELF_NAMES[shelf]}` : 'Nothing matches'}
        body="Search by name, bird, breed, egg source or incubator."
        action={
          other && {
            label: `Show ${shelves[other].length} under ${SHELF_NAMES[other]}`,
            onPress: () => onShow(other),
          }
        }
      />
    );
  }
  if (shelf === 'active') {
    return (
      <EmptyState
        icon="egg"
        tone="primary"
        title="No eggs incubating"
        body="Set some today, or plan a batch for a later date."
        action={{ label: 'Set eggs', icon: 'plus', onPress: onStartBatch }}
      />
    );
  }
  if (shelf === 'brooding') {
    return (
      <EmptyState
        icon="lamp"
        tone="warning"
        title="No chicks in a brooder"
        body="Move a hatched batch to the brooder, or start one for chicks that you bought."
        action={{ label: 'Brood bought chicks', icon: 'plus', onPress: onStartBrooder }}
      />
    );
  }
  return (
    <EmptyState
      icon="archive"
      title="Nothing finished yet"
      body="Record a hatch and it is kept here, with its hatch rate and profit."
    />
  );
}
