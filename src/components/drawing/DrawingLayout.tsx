import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

interface DrawingLayoutProps {
  surface: ReactNode;
  tools: ReactNode;
}

/** The surface takes the space that the tools leave. Only the tools scroll, under large text. */
export function DrawingLayout({ surface, tools }: DrawingLayoutProps) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      {surface}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={isLandscape ? styles.sideTools : styles.bottomTools}
      >
        {tools}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  landscape: { flexDirection: 'row' },
  sideTools: { flexGrow: 0, width: 340, maxHeight: '100%', alignSelf: 'center' },
  bottomTools: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.lg,
    maxHeight: '42%',
    alignSelf: 'center',
  },
});
