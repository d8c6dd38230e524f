import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function BrooderScreen(): ReactElement {
  return <Screen title="Brooder">{null}</Screen>;
}
