import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function ReportScreen(): ReactElement {
  return <Screen title="Report">{null}</Screen>;
}
