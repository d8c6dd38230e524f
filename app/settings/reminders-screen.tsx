import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function RemindersScreen(): ReactElement {
  return <Screen title="Reminders">{null}</Screen>;
}
