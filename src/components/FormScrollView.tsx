import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme/metrics';

/** A field passes its view on focus and null on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

interface FormScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view that keeps the focused field visible when the keyboard reduces its height. */
export function FormScrollView({
  style,
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  const setFocusedField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
  }, []);

  function revealFocusedField(): void {
    if (contentRef.current === null) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + SPACING.md - viewportHeightRef.current;
      const offset = Math.min(top, Math.max(minOffset, scrollOffsetRef.current));
      if (offset !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
