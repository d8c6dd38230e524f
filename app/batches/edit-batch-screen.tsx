import type { ReactElement } from 'react';

import { MissingBatch } from '@/components/batch/missing-batch';
import { EditBatchForm } from '@/components/wizard/edit-batch-form';
import { useBatch } from '@/hooks/use-batch';
import type { RouteProps } from '@/lib/routes';

export default function EditBatchScreen({ route }: RouteProps<'EditBatch'>): ReactElement {
  const batch = useBatch(route.params.batchId);
  return batch ? <EditBatchForm batch={batch} /> : <MissingBatch />;
}
