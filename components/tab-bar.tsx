import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { usePalette } from '@/context/theme-context';
import { cn } from '@/lib/class-names';

const ICON_SIZE = 22;
// Five labels share one line, so they can grow only a little with the phone's text size.
const LARGEST_TEXT = 1.15;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        aria-label="Main"
        className="w-full max-w-column flex-row self-center px-1"
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = state.index === index;
          const color = focused ? palette.primary : palette['muted-foreground'];

          function open(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={open}
              className="grow items-center gap-0.5 py-1.5 active:opacity-70"
            >
              <View
                className={cn(
                  'h-8 w-12 items-center justify-center rounded-2xl',
                  focused ? 'bg-primary-tint/15' : 'bg-background',
                )}
              >
                {options?.tabBarIcon?.({ focused, color, size: ICON_SIZE })}
              </View>
              <Text
                variant="caption"
                maxFontSizeMultiplier={LARGEST_TEXT}
                className={cn('font-semibold', focused && 'text-foreground')}
              >
                {options?.title ?? route.name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
