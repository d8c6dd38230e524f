import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { rowLook, TitleRow, type TitleRowProps } from '@/components/ui/title-row';
import { cn } from '@/lib/class-names';

interface AccordionProps extends TitleRowProps {
  className?: string;
  bodyClassName?: string;
  children: ReactNode;
}

export function Accordion({
  className,
  bodyClassName,
  children,
  ...words
}: AccordionProps): ReactElement {
  const [expanded, setExpanded] = useState(false);
  return (
    <Card className={cn('gap-0 overflow-hidden p-0', className)}>
      <Pressable
        role="button"
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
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
