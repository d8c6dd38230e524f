import type { ReactElement } from 'react';

export function BackupNudge(): ReactElement | null {
  return null;
}
