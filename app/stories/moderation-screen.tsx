import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function ModerationScreen(): ReactElement {
  return <Screen title="Moderation">{null}</Screen>;
}
