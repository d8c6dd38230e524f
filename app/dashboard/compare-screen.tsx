import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function CompareScreen(): ReactElement {
  return <Screen title="Compare">{null}</Screen>;
}
