import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneFill } from '@/components/ui/tones';
import type { Tone } from '@/constants/palette';
import { cn } from '@/lib/class-names';

function percentOf(share: number): number {
  return Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
}

interface ProgressBarProps {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  value: number;
  /** Milestones along the bar, each at a share from 0 to 1. They fill in once passed. */
  marks?: readonly { at: number; tone: Tone }[];
  className?: string;
}

export function ProgressBar({ label, value, marks, className }: ProgressBarProps): ReactElement {
  const percent = percentOf(value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn('h-2 justify-center rounded-full bg-border', className)}
    >
      <View
        className={cn('h-full rounded-full', toneFill.primary)}
        style={{ width: `${percent}%` }}
      />
      {marks?.map((mark, index) => (
        <View
          key={index}
          className={cn(
            'absolute -ml-2 h-4 w-4 items-center justify-center rounded-full border-2 border-card',
            toneFill[mark.tone],
          )}
          style={{ left: `${percentOf(mark.at)}%` }}
        >
          {mark.at > value && <View className="h-1.5 w-1.5 rounded-full bg-card" />}
        </View>
      ))}
    </View>
  );
}
