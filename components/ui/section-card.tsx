import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { Action } from '@/components/ui/option';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';

interface SectionCardProps extends ViewProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  /** A badge or an icon button at the end of the title's line. */
  trailing?: ReactNode;
}

export function SectionCard({
  title,
  subtitle,
  icon,
  tone,
  action,
  trailing,
  children,
  ...rest
}: SectionCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} {...rest}>
      <View className="flex-row items-center gap-3">
        {icon && <IconTile icon={icon} tone={tone} />}
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="label" className="font-black uppercase">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {trailing}
        {action && <Button variant="soft" size="sm" {...action} />}
      </View>
      {children}
    </Card>
  );
}
