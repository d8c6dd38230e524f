import type { Tone } from '@/constants/palette';

// Written out in full, because Tailwind keeps only the classes that it finds in the source.

export const toneText: Record<Tone, string> = {
  primary: 'text-primary',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  accent: 'text-accent',
  neutral: 'text-neutral',
};

/** A tenth of the hue behind and a quarter of it around; add `border` to show the outline. */
export const toneTint: Record<Tone, string> = {
  primary: 'border-primary-tint/25 bg-primary-tint/10',
  warning: 'border-warning-tint/25 bg-warning-tint/10',
  danger: 'border-danger-tint/25 bg-danger-tint/10',
  info: 'border-info-tint/25 bg-info-tint/10',
  accent: 'border-accent-tint/25 bg-accent-tint/10',
  neutral: 'border-neutral-tint/25 bg-neutral-tint/10',
};

export const toneFill: Record<Tone, string> = {
  primary: 'bg-primary',
  warning: 'bg-warning',
  danger: 'bg-danger',
  info: 'bg-info',
  accent: 'bg-accent',
  neutral: 'bg-neutral',
};
