import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

interface PaywallLayoutProps {
  children: ReactNode;
  closeButton?: ReactNode;
  actions: ReactNode;
}

/** At the default text size. */
const COLUMN_WIDTH = 480;

export function PaywallLayout({ children, closeButton, actions }: PaywallLayoutProps) {
  const { isDark, colors } = useTheme();
  // The mark's navy tile has too little contrast with the dark surface.
  const backgroundColor = isDark ? colors.background : colors.surface;
  const insets = useSafeAreaInsets();
  const { isNarrow, isShort, fontScale } = useLayout();
  // Where fixed actions would leave no room, they scroll with the content.
  const areActionsFixed = !isNarrow && !isShort;
  const edge = { borderColor: colors.border };
  // An iOS page sheet starts below the status bar.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;
  const column = [styles.column, { maxWidth: COLUMN_WIDTH * fontScale }];
  const footer = <View style={[column, styles.actions]}>{actions}</View>;

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop, paddingBottom: insets.bottom }]}>
      <View style={[styles.topBar, !areActionsFixed && [styles.ruleBelow, edge]]}>
        {closeButton}
      </View>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={[column, styles.content]}>{children}</View>
        {!areActionsFixed && footer}
      </ScrollView>
      {areActionsFixed && <View style={[styles.ruleAbove, edge]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: { alignItems: 'flex-end', paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  ruleBelow: { borderBottomWidth: 1 },
  ruleAbove: { borderTopWidth: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  content: { flexGrow: 1, paddingVertical: spacing.sm },
  actions: { gap: spacing.sm, paddingVertical: spacing.md },
});
