import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function GuidesScreen(): ReactElement {
  return <Screen title="Guides">{null}</Screen>;
}
