import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

interface RowGroupProps {
  title?: string;
  icon?: IconName;
  /** A note under the group. */
  hint?: string;
  className?: string;
  children: ReactNode;
}

/** Rows in one card with hairlines between them. Anything else inside needs `p-4`. */
export function RowGroup({ title, icon, hint, className, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={cn('gap-2', className)}>
      {title ? (
        <View className="flex-row items-center gap-2 px-1">
          {icon && <Icon name={icon} size={14} tone="muted-foreground" />}
          <Text role="heading" aria-level={2} variant="overline" className="flex-1">
            {title}
          </Text>
        </View>
      ) : null}
      <Card className="gap-0 overflow-hidden p-0">
        {rows.map((row, index) => (
          <View key={row.key} className={cn('border-border', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
      </Card>
      {hint ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
