import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function IncubatorsScreen(): ReactElement {
  return <Screen title="Incubators">{null}</Screen>;
}
