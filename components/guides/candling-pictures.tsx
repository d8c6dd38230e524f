import type { ReactElement } from 'react';

export function CandlingPictures(): ReactElement | null {
  return null;
}
