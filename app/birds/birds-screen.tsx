import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function BirdsScreen(): ReactElement {
  return <Screen title="Birds">{null}</Screen>;
}
