import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import type { Action } from '@/components/ui/option';
import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

const toneIcons: Record<Tone, IconName> = {
  primary: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  info: 'info',
  accent: 'star',
  neutral: 'info',
};

interface CalloutProps extends ViewProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  body?: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Callout({
  tone = 'info',
  icon,
  title,
  body,
  action,
  onDismiss,
  className,
  children,
  ...rest
}: CalloutProps): ReactElement {
  return (
    <View
      className={cn('flex-row gap-3 rounded-2xl border p-3', toneTint[tone], className)}
      {...rest}
    >
      <Icon name={icon ?? toneIcons[tone]} tone={tone} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {body ? <Text variant="small">{body}</Text> : null}
        {children}
        {action && (
          <Button variant="outline" size="sm" className="mt-1 max-w-full self-start" {...action} />
        )}
      </View>
      {onDismiss && (
        <IconButton icon="x" label="Dismiss" onPress={onDismiss} className="-m-3 rounded-2xl" />
      )}
    </View>
  );
}
