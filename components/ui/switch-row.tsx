import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { rowLook, TitleRow, type TitleRowProps } from '@/components/ui/title-row';
import { palettes } from '@/constants/palette';
import { usePalette } from '@/context/theme-context';
import { cn } from '@/lib/class-names';

// White in both themes, as on iOS. Browsers take the "on" colour from a prop of their own.
const thumb = { thumbColor: palettes.light.card, activeThumbColor: palettes.light.card };

interface SwitchRowProps extends TitleRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The phone's own switch. A thumb may press anywhere on the row; a screen reader finds the switch. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  className,
  ...words
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View className={cn(rowLook, disabled && 'opacity-50', className)}>
      <TitleRow {...words} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="absolute inset-0 active:bg-neutral-tint/10"
      />
      <Switch
        aria-label={words.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: palette.primary, false: palette.input }}
        ios_backgroundColor={palette.input}
        {...thumb}
      />
    </View>
  );
}
