import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { type CartesianChartTheme, ChartKitProvider } from 'react-native-chart-kit/v2';

import type { Palette } from '@/constants/palette';
import { usePalette, useScheme } from '@/context/theme-context';

function themeOnCard(palette: Palette): CartesianChartTheme {
  return {
    background: palette.card,
    plotBackground: palette.card,
    grid: palette.border,
    axis: palette.border,
    text: palette.foreground,
    mutedText: palette['muted-foreground'],
    series: [palette.primary, palette.info, palette.accent, palette.warning],
    typography: { fontFamily: 'System', axisLabelSize: 12, legendLabelSize: 12 },
  };
}

interface ChartFrameProps {
  /** What the chart shows, in a sentence. A screen reader says this in place of the drawing. */
  summary: string;
  height?: number;
  className?: string;
  children: (size: { width: number; height: number }) => ReactNode;
}

/** Themes and measures a chart on a card. It brings in the chart library, so load it lazily. */
export function ChartFrame({
  summary,
  height = 200,
  className,
  children,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const theme = themeOnCard(usePalette());
  const scheme = useScheme();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className={className}
      style={{ height }}
      // A covered screen can measure as nothing, which is no reason to draw the chart again.
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
    >
      <View aria-hidden className="absolute inset-0 overflow-hidden">
        <ChartKitProvider mode={scheme} theme={theme}>
          {width > 0 && children({ width, height })}
        </ChartKitProvider>
      </View>
    </View>
  );
}
