import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as Sonner, toast } from 'sonner-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/class-names';
import { failureMessage } from '@/lib/errors';

const ABOVE_TABS_AND_FOOTERS = 92;
const BRIEF_MS = 3000;
const LONG_MS = 6000;
const UNDOABLE = 'undoable';
// Sonner's own animations are custom ones, which Reanimated cannot run in a browser.
const FADE = { enter: FadeIn.duration(150), exit: FadeOut.duration(150) };

export interface Notice {
  kind: 'success' | 'error';
  message: string;
  undo?: () => unknown;
}

async function takeBack(undo: () => unknown): Promise<void> {
  toast.dismiss(UNDOABLE);
  try {
    await undo();
  } catch (error) {
    showNotice({ kind: 'error', message: failureMessage(error) });
  }
}

function NoticeCard({ kind, message, undo }: Notice): ReactElement {
  const failed = kind === 'error';
  return (
    <View className="w-full max-w-column self-center px-4">
      <View
        role={failed ? 'alert' : 'status'}
        className={cn(
          'min-h-14 flex-row items-center gap-3 rounded-2xl py-1.5 pl-4 pr-1.5',
          failed ? 'bg-danger' : 'bg-foreground',
        )}
      >
        <Icon name={failed ? 'alert-circle' : 'check-circle'} tone="on-tone" />
        <Text variant="label" className="flex-1 py-1.5 text-on-tone">
          {message}
        </Text>
        {undo && (
          <Button label="Undo" variant="outline" size="sm" onPress={() => void takeBack(undo)} />
        )}
      </View>
    </View>
  );
}

export function showNotice(notice: Notice): void {
  AccessibilityInfo.announceForAccessibility(notice.message);
  toast.custom(<NoticeCard {...notice} />, {
    id: notice.undo ? UNDOABLE : notice.kind,
    duration: notice.undo || notice.kind === 'error' ? LONG_MS : BRIEF_MS,
  });
}

interface TouchAreaProps {
  toastId: string | number;
  children: ReactNode;
}

/** Taps go straight through a toast that has nothing to press. */
function TouchArea({ toastId, children }: TouchAreaProps): ReactElement {
  return (
    <View style={{ width: '100%', pointerEvents: toastId === UNDOABLE ? 'auto' : 'none' }}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </View>
  );
}

export interface ToasterProps {
  position: 'top-center' | 'bottom-center';
}

export default function Toaster({ position }: ToasterProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Sonner
      position={position}
      offset={position === 'bottom-center' ? insets.bottom + ABOVE_TABS_AND_FOOTERS : undefined}
      animation={FADE}
      visibleToasts={1}
      fullWindowOverlay={false}
      swipeToDismissDirection="left"
      ToastWrapper={TouchArea}
    />
  );
}
