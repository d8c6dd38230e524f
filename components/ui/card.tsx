import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ tone, onPress, className, ...rest }: CardProps): ReactElement {
  const look = cn('gap-3 rounded-2xl border border-border bg-card p-4', tone && toneTint[tone]);
  if (!onPress) return <View className={cn(look, className)} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn(look, 'active:opacity-70', className)}
      {...rest}
    />
  );
}
