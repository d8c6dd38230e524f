import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function BatchesScreen(): ReactElement {
  return <Screen title="Batches">{null}</Screen>;
}
