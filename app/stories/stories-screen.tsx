import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function StoriesScreen(): ReactElement {
  return <Screen title="Stories">{null}</Screen>;
}
