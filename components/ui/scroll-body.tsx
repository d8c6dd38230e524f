import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, type TextInput, View } from 'react-native';

const MARGIN = 16;

type Target = RefObject<View | null>;

interface ScrollArea {
  /** Scrolls just far enough to show the whole of a view. */
  reveal: (target: Target) => void;
  /** The text inputs inside, between which Return moves. */
  inputs: Set<TextInput>;
}

export const ScrollAreaContext = createContext<ScrollArea | null>(null);

interface ScrollBodyProps {
  /** Classes for the content. */
  className?: string;
  children: ReactNode;
}

/** The scrolling part of a screen or sheet. It keeps the field in use clear of the keyboard. */
export function ScrollBody({ className, children }: ScrollBodyProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const revealed = useRef<Target>(null);
  const [area] = useState<ScrollArea>(() => ({
    inputs: new Set(),
    reveal(target) {
      revealed.current = target;
      if (!content.current) return;
      target.current?.measureLayout(content.current, (_left, top, _width, height) => {
        const showingBottom = top + height + MARGIN - viewport.current.height;
        const y = Math.min(top - MARGIN, Math.max(viewport.current.top, showingBottom));
        scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
      });
    },
  }));

  function resize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const shrank = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (shrank && revealed.current) area.reveal(revealed.current);
  }

  return (
    <ScrollView
      ref={scroller}
      // In a browser, text with no control in it can only be scrolled by key if it takes focus.
      tabIndex={Platform.select({ web: 0 as const })}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={resize}
      contentContainerClassName="grow"
    >
      <View ref={content} collapsable={false} className={className}>
        <ScrollAreaContext value={area}>{children}</ScrollAreaContext>
      </View>
    </ScrollView>
  );
}
