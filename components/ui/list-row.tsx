import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { rowLook, TitleRow, type TitleRowProps } from '@/components/ui/title-row';
import { cn } from '@/lib/class-names';

interface ListRowProps extends TitleRowProps {
  /** The current setting, in grey before the chevron. */
  value?: string;
  /** A badge or figure; or, on a row that cannot itself be pressed, a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  className?: string;
}

export function ListRow({
  value,
  trailing,
  onPress,
  disabled,
  className,
  ...words
}: ListRowProps): ReactElement {
  const content = (
    <>
      <TitleRow {...words} />
      {value ? (
        <Text variant="muted" className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={cn(rowLook, className)}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(rowLook, 'active:bg-muted', disabled && 'opacity-50', className)}
    >
      {content}
      <Icon name="chevron-right" size={18} tone="muted-foreground" className="-mx-1" />
    </Pressable>
  );
}
