import { lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

import type { DateRequest } from '@/lib/services/date-picker';

const SystemPicker = lazy(() =>
  Platform.OS === 'android'
    ? import('@/device/android-date-dialog')
    : import('@/device/ios-date-sheet'),
);

export function DatePicker(request: DateRequest): ReactElement {
  return (
    <Suspense>
      <SystemPicker {...request} />
    </Suspense>
  );
}
