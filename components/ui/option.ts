import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';

/** One thing that can be picked in Segments, Chips, Choice or Select. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown by Segments. */
  count?: number;
  /** Shown by radio cards and Select. */
  hint?: string;
  /** A picture in place of the icon, in radio cards and Select. */
  leading?: ReactNode;
}

export interface PickerProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | '' | undefined;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
}

/** The one button that a callout, an empty state or a card header offers. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}
