import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function StoryEditorScreen(): ReactElement {
  return <Screen title="StoryEditor">{null}</Screen>;
}
