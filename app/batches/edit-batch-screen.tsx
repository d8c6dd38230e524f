import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function EditBatchScreen(): ReactElement {
  return <Screen title="EditBatch">{null}</Screen>;
}
