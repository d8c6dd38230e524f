import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toneTint } from '@/components/ui/tones';
import type { ColourToken } from '@/constants/palette';
import { usePalette } from '@/context/theme-context';
import { cn } from '@/lib/class-names';

const buttonLook = cva(
  'flex-row items-center justify-center gap-2 rounded-xl border border-transparent py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        soft: toneTint.primary,
        outline: 'border-border bg-card',
        ghost: 'active:bg-muted',
        danger: 'bg-danger',
        'danger-soft': toneTint.danger,
      },
      size: { sm: 'min-h-11 px-3', md: 'min-h-12 px-4', lg: 'min-h-14 rounded-2xl px-5' },
    },
  },
);

type Look = VariantProps<typeof buttonLook>;
type Variant = NonNullable<Look['variant']>;

const inks: Record<Variant, ColourToken> = {
  primary: 'on-tone',
  soft: 'primary',
  outline: 'foreground',
  ghost: 'primary',
  danger: 'on-tone',
  'danger-soft': 'danger',
};

interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: Look['size'];
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  busyLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  busy = false,
  busyLabel = label,
  disabled,
  className,
  ...rest
}: ButtonProps): ReactElement {
  const color = usePalette()[inks[variant]];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      className={cn(buttonLook({ variant, size }), disabled && 'opacity-50', className)}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy && <Icon name={icon} size={size === 'sm' ? 16 : 18} tone={inks[variant]} />}
      <Text
        variant={size === 'sm' ? 'label' : 'strong'}
        className="shrink text-center"
        style={{ color }}
      >
        {busy ? busyLabel : label}
      </Text>
    </Pressable>
  );
}
