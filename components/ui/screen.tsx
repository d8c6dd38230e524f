import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { MODEST_GROWTH, Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';

const column = 'w-full max-w-column self-center';

// From the context, not the hook: the recovery screen shows before there is a navigator.
function useGoBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  if (!navigation?.canGoBack() || navigation.getState().type === 'tab') return undefined;
  return () => navigation.goBack();
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  right?: ReactNode;
  /** Replaces what Back does, as in a wizard. */
  onBack?: () => void;
  /** Pinned under the header: search, segments. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False gives a bare body with no gutter, for a list that scrolls itself. */
  scroll?: boolean;
  /** Classes for the body. */
  className?: string;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  right,
  onBack,
  toolbar,
  footer,
  scroll = true,
  className,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabs ? 0 : insets.bottom;
  const goBack = useGoBack();
  const back = onBack ?? goBack;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingBottom: bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View className="border-b border-border">
          <View className={cn(column, 'min-h-14 flex-row items-center gap-2 px-4 py-1.5')}>
            {back && (
              <IconButton icon="arrow-left" label="Back" onPress={back} className="-ml-2.5 -mr-1" />
            )}
            <View className="flex-1">
              <Text
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MODEST_GROWTH}
                tone="primary"
                numberOfLines={2}
                className="leading-6"
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" maxFontSizeMultiplier={MODEST_GROWTH} numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {right}
          </View>
        </View>
        {toolbar ? <View className={cn(column, 'gap-3 px-4 pb-1 pt-3')}>{toolbar}</View> : null}
        {scroll ? (
          <ScrollBody className={cn(column, 'grow gap-4 p-4 pb-8', className)}>
            {children}
          </ScrollBody>
        ) : (
          <View className={cn(column, 'flex-1', className)}>{children}</View>
        )}
        {footer ? (
          <View className="border-t border-border">
            <View className={cn(column, 'gap-2 px-4 py-3')}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
