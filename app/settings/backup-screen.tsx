import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

export default function BackupScreen(): ReactElement {
  return <Screen title="Backup">{null}</Screen>;
}
