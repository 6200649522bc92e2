import { createContext, useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '@/lib/plot/view/viewport';
import { size, space } from '@/lib/theme';

/** A field tells its form when it gains the focus, and passes null when it loses it. */
export const FocusContext = createContext<(field: View | null) => void>(() => {});

/** Scrolls so that the field in use stays in sight as the keyboard opens and messages come and go. */
export function Form({ isDense, children }: PropsWithChildren<{ isDense?: boolean }>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View | null>(null);
  const shown = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const limits = [top - space.s, top + height + space.s - shown.current.height];
      const y = clamp(shown.current.top, Math.min(...limits), Math.max(...limits));
      if (y !== shown.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);
  const focus = useCallback(
    (field: View | null) => {
      focused.current = field;
      reveal();
    },
    [reveal],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={content} onLayout={reveal} style={[styles.content, isDense && styles.dense]}>
        <FocusContext value={focus}>{children}</FocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: size.readingWidth,
    alignSelf: 'center',
    padding: space.l,
    gap: space.l,
  },
  dense: { paddingHorizontal: 0, paddingVertical: space.xs, gap: space.xs },
});
