import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { MODEST_GROWTH, Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

/** A longer figure would break across lines on a small phone. */
const LONG_FIGURE = 12;

interface HighlightCardProps extends ViewProps {
  icon: IconName;
  label: string;
  value: string;
  unit?: string;
  caption?: string;
}

/** The one figure that matters most on a screen. Children use `text-highlight-foreground`. */
export function HighlightCard({
  icon,
  label,
  value,
  unit,
  caption,
  className,
  children,
  ...rest
}: HighlightCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role="group"
      aria-label={label}
      className={cn('gap-2 rounded-3xl bg-highlight p-5', className)}
      {...rest}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} tone="highlight-figure" />
        <Text variant="label" className="flex-1 text-highlight-figure">
          {label}
        </Text>
      </View>
      <Text
        variant={value.length * fontScale > LONG_FIGURE ? 'figure' : 'display'}
        maxFontSizeMultiplier={MODEST_GROWTH}
        className="text-highlight-figure"
      >
        {value}
        {unit ? (
          <Text className="font-medium tracking-normal text-highlight-foreground"> {unit}</Text>
        ) : null}
      </Text>
      {caption ? (
        <Text variant="small" className="text-highlight-foreground">
          {caption}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
