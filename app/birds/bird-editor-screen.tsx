import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function BirdEditorScreen(): ReactElement {
  return <Screen title="BirdEditor">{null}</Screen>;
}
