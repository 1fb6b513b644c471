import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ScrollToViewContext } from '@/contexts/scrollContext';

export type ScrollHandle = Pick<KeyboardAwareScrollViewRef, 'scrollTo'>;

interface ScreenScrollViewProps {
  /** The room to keep between the focused field and the keyboard. */
  bottomOffset: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<ScrollHandle>;
}

/** Keeps the focused field above the keyboard, and scrolls to a `ScrollIntoView` inside it. */
export function ScreenScrollView({
  bottomOffset,
  contentStyle,
  children,
  ref,
}: ScreenScrollViewProps) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollTo: (options) => scrollViewRef.current?.scrollTo(options),
  }));

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const margin = Math.max((viewportHeightRef.current - height) / 2, 0);
      scrollViewRef.current?.scrollTo({ y: Math.max(y - margin, 0), animated: !isMotionReduced });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.container}
      onLayout={({ nativeEvent }) => (viewportHeightRef.current = nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
