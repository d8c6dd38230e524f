import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function StoryScreen(): ReactElement {
  return <Screen title="Story">{null}</Screen>;
}
