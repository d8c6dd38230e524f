import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function DashboardScreen(): ReactElement {
  return <Screen title="Dashboard">{null}</Screen>;
}
