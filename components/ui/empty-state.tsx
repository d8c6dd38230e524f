import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { Action } from '@/components/ui/option';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

interface EmptyStateProps extends ViewProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  body?: string;
  tone?: Tone;
  action?: Action;
  /** A dashed box, for inside a card or under other content. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  body,
  tone = 'neutral',
  action,
  compact = false,
  className,
  children,
  ...rest
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={cn(
        'items-center justify-center',
        compact
          ? 'gap-3 rounded-2xl border border-dashed border-input/60 p-5'
          : 'grow gap-4 px-4 py-10',
        className,
      )}
      {...rest}
    >
      <IconTile icon={icon} tone={tone} size={compact ? 'md' : 'xl'} />
      <View className="w-full max-w-sm gap-1">
        <Text variant={compact ? 'strong' : 'heading'} className="text-center">
          {title}
        </Text>
        {body ? (
          <Text variant="muted" className="text-center">
            {body}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          variant={compact ? 'soft' : 'primary'}
          size={compact ? 'sm' : 'md'}
          className="max-w-full px-5"
          {...action}
        />
      )}
      {children}
    </View>
  );
}
