import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

interface FigureBoxProps extends ViewProps {
  label: string;
  value: string | number;
  unit?: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small tinted figure. Put several in a TileGrid, which wraps them before a figure is cut. */
export function FigureBox({
  label,
  value,
  unit,
  caption,
  icon,
  tone = 'neutral',
  className,
  ...rest
}: FigureBoxProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      className={cn(
        'min-w-[22%] max-w-full grow items-center justify-center rounded-xl border p-2',
        toneTint[tone],
        className,
      )}
      {...rest}
    >
      <Text variant="overline" tone={tone} className="text-center tracking-normal">
        {label}
      </Text>
      <View className="max-w-full flex-row items-center gap-1">
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text
          variant="heading"
          tone={tone === 'neutral' ? undefined : tone}
          className="shrink text-center font-black"
        >
          {value}
          {unit ? (
            <Text variant="caption" className="font-medium">
              {' '}
              {unit}
            </Text>
          ) : null}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" className="text-center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
