import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { rowLook, TitleRow, type TitleRowProps } from '@/components/ui/title-row';
import { cn } from '@/lib/class-names';

interface AccordionProps extends TitleRowProps {
  /** Give `open` and `onToggle` to keep one of several open; otherwise it minds itself. */
  open?: boolean;
  onToggle?: (open: boolean) => void;
  className?: string;
  bodyClassName?: string;
  children: ReactNode;
}

export function Accordion({
  open,
  onToggle,
  className,
  bodyClassName,
  children,
  ...words
}: AccordionProps): ReactElement {
  const [ownOpen, setOwnOpen] = useState(false);
  const expanded = open ?? ownOpen;
  return (
    <Card className={cn('gap-0 overflow-hidden p-0', className)}>
      <Pressable
        role="button"
        aria-expanded={expanded}
        onPress={() => (onToggle ?? setOwnOpen)(!expanded)}
        className={cn(rowLook, 'active:bg-muted')}
      >
        <TitleRow {...words} />
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} tone="muted-foreground" />
      </Pressable>
      {expanded && (
        <View className={cn('gap-3 border-t border-border p-4', bodyClassName)}>{children}</View>
      )}
    </Card>
  );
}
