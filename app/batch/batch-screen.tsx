import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function BatchScreen(): ReactElement {
  return <Screen title="Batch">{null}</Screen>;
}
