import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MODEST_GROWTH, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { cn } from '@/lib/class-names';

export const fieldBox = 'min-h-12 flex-row items-center rounded-xl border border-input bg-muted/40';

interface FieldProps {
  label?: string;
  /** At the end of the label's line: "Optional", or a counter. */
  aside?: string;
  hint?: string;
  error?: string;
  /** Lets an input name the hint or error as its description. */
  noteId?: string;
  className?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  aside,
  hint,
  error,
  noteId,
  className,
  ref,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error && (label ? `${label}: ${error}` : error));
  return (
    <View ref={ref} collapsable={false} className={cn('gap-1.5', className)}>
      {label ? (
        <View className="flex-row flex-wrap items-end justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {aside ? (
            <Text variant="caption" maxFontSizeMultiplier={MODEST_GROWTH} className="leading-5">
              {aside}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={14} tone="danger" className="mt-[3px]" />
          <Text id={noteId} variant="small" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
