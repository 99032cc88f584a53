import { createContext, useRef, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const MARGIN = 12;

export const BringIntoViewContext = createContext<((field: View) => void) | null>(null);

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: RefObject<ScrollView | null>;
}

/** Scrolling content whose fields can bring themselves into view. */
export function FormScrollView({
  ref,
  contentContainerStyle,
  children,
  ...rest
}: FormScrollViewProps) {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const animated = !useReducedMotion();

  function bringIntoView(field: View) {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top, _width, height) => {
      // Where the whole field cannot fit, its foot wins: the error is there.
      const least = top + height + MARGIN - viewport.current.height;
      const y = Math.max(0, least, Math.min(viewport.current.top, top - MARGIN));
      scroller.current?.scrollTo({ y, animated });
    });
  }

  return (
    <ScrollView
      {...rest}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <BringIntoViewContext value={bringIntoView}>{children}</BringIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
