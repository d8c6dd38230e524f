import { lazy, type ReactElement, Suspense } from 'react';

import type { DateRequest } from '@/lib/services/date-picker';

const DateDialog = lazy(() => import('./date-dialog'));

export function LazyDatePicker(request: DateRequest): ReactElement {
  return (
    <Suspense>
      <DateDialog {...request} />
    </Suspense>
  );
}
