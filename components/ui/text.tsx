import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { toneText } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

/** How far pinned or already huge words follow the phone's text size, to leave room for the rest. */
export const MODEST_GROWTH = 1.3;

const textLook = cva('text-foreground', {
  variants: {
    variant: {
      display: 'text-4xl font-black tracking-tight',
      figure: 'text-2xl font-black tracking-tight',
      title: 'text-xl font-bold',
      heading: 'text-lg font-bold leading-6',
      strong: 'text-base font-bold',
      body: 'text-base',
      label: 'text-sm font-bold',
      small: 'text-sm',
      muted: 'text-sm text-muted-foreground',
      caption: 'text-xs text-muted-foreground',
      overline: 'text-xs font-bold uppercase tracking-wider text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
});

interface TextProps extends NativeTextProps, VariantProps<typeof textLook> {
  tone?: Tone;
}

export function Text({ variant, tone, className, ...rest }: TextProps): ReactElement {
  return (
    <NativeText
      className={cn(textLook({ variant }), tone && toneText[tone], className)}
      {...rest}
    />
  );
}
