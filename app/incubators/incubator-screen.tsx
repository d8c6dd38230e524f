import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function IncubatorScreen(): ReactElement {
  return <Screen title="Incubator">{null}</Screen>;
}
