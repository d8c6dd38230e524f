import type { ReactElement } from 'react';

import { HatchesImport } from '@/components/transfer/hatches-import';
import { LoggerImport } from '@/components/transfer/logger-import';
import type { RouteProps } from '@/lib/routes';

export default function ImportScreen({ route: { params } }: RouteProps<'Import'>): ReactElement {
  return params.kind === 'logger' ? <LoggerImport batchId={params.batchId} /> : <HatchesImport />;
}
