import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

export function NoBirdFound(): ReactElement {
  return (
    <EmptyState
      compact
      icon="search"
      title="No bird by that name"
      body="A breed goes under its bird: Silkie under Chicken. For another species, add a custom bird."
    />
  );
}
