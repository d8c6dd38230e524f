import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { cn } from '@/lib/class-names';

/** Lays figure boxes or metric tiles side by side, on as many lines as their figures need. */
export function TileGrid({ className, ...rest }: ViewProps): ReactElement {
  return <View className={cn('flex-row flex-wrap gap-2', className)} {...rest} />;
}
