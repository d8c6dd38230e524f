import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function NewBatchScreen(): ReactElement {
  return <Screen title="NewBatch">{null}</Screen>;
}
