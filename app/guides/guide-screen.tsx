import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function GuideScreen(): ReactElement {
  return <Screen title="Guide">{null}</Screen>;
}
