import { createContext, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const MARGIN = 16;

/** Lets a field ask to be kept in view. Null lets go. */
export const KeepInViewContext = createContext<(field: View | null) => void>(() => undefined);

interface Props {
  readonly className: string;
  readonly children: ReactNode;
}

/** Scrolls its content, and keeps the focused field and its message in view as the keyboard opens. */
export function Scroller({ className, children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const window = useRef({ top: 0, height: 0 });

  function keepInView(field: View | null): void {
    focused.current = field;
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_left, top, _width, height) => {
      const lowest = top + height + MARGIN - window.current.height;
      const y = Math.min(Math.max(window.current.top, lowest), top - MARGIN);
      if (y !== window.current.top) scroller.current?.scrollTo({ y: Math.max(0, y) });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        window.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        window.current.height = nativeEvent.layout.height;
        keepInView(focused.current);
      }}>
      <View ref={content} collapsable={false} className={`grow ${className}`}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}
