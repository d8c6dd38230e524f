import { type ReactElement, Suspense } from 'react';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { Loader } from '@/components/ui/loader';

/** Screens load on first use, and one that fails leaves the others working. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <Suspense fallback={<Loader />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
