import { type ReactElement, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';

interface ChartSlotProps {
  height?: number;
  children: ReactNode;
}

/** Keeps a lazily loaded chart's place, so that nothing below it jumps when it arrives. */
export function ChartSlot({ height = 200, children }: ChartSlotProps): ReactElement {
  return <Suspense fallback={<View style={{ height }} />}>{children}</Suspense>;
}
