import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function ExportScreen(): ReactElement {
  return <Screen title="Export">{null}</Screen>;
}
