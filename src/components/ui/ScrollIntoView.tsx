import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScrollToView } from '@/contexts/scrollContext';

/** Brings an inline picker into view as it opens. Android's dialogs have no height here. */
export function ScrollIntoView({ children }: { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  return (
    <View
      ref={viewRef}
      onLayout={({ nativeEvent: { layout } }) => {
        if (viewRef.current && layout.height > 0) scrollToView(viewRef.current);
      }}
    >
      {children}
    </View>
  );
}
