import { type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Overlay } from '@/components/ui/overlay';
import { ScrollBody } from '@/components/ui/scroll-body';
import { MODEST_GROWTH, Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';
import { useMotion } from '@/hooks/use-motion';
import { cn } from '@/lib/class-names';

const RISE = 120;
const GAP_ABOVE = 24;

const styles = StyleSheet.create({
  passThrough: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

export interface SheetHeading {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface SheetProps extends SheetHeading {
  onClose: () => void;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False gives a full-height bare body, for a list that scrolls itself. */
  scroll?: boolean;
  /** Classes for the body. */
  className?: string;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  icon,
  tone,
  onClose,
  footer,
  scroll = true,
  className,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const translateY = useMotion({ duration: 200 }).interpolate({
    inputRange: [0, 1],
    outputRange: [RISE, 0],
  });

  return (
    <Overlay label={title} onClose={onClose}>
      {/* Not a Pressable, which would take the first focus. Close does the same for a keyboard. */}
      <View
        className="absolute inset-0 bg-scrim/60"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.passThrough, { paddingTop: insets.top + GAP_ABOVE }]}
      >
        <Animated.View style={[styles.passThrough, { transform: [{ translateY }] }]}>
          <View
            onAccessibilityEscape={onClose}
            className={cn(
              'w-full max-w-column shrink self-center rounded-t-sheet bg-card',
              !scroll && 'flex-1',
            )}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 pb-3 pl-5 pr-3 pt-5">
              {icon && <IconTile icon={icon} tone={tone} size="lg" />}
              <View className="flex-1">
                <Text
                  role="heading"
                  aria-level={2}
                  variant="title"
                  maxFontSizeMultiplier={MODEST_GROWTH}
                  numberOfLines={3}
                  className="leading-6"
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="muted" maxFontSizeMultiplier={MODEST_GROWTH} numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="x" label="Close" onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollBody className={cn('gap-4 px-5 pb-5 pt-2', className)}>{children}</ScrollBody>
            ) : (
              <View className={cn('flex-1', className)}>{children}</View>
            )}
            {footer ? (
              <View className="gap-2 border-t border-border px-5 py-3">{footer}</View>
            ) : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
