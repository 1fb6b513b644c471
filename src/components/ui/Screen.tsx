import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOOTER_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { MaxFontScaleContext } from '@/contexts/maxFontScaleContext';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { ScreenScrollView, type ScrollHandle } from './ScreenScrollView';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The main action. It stays in view, and above the keyboard where that leaves room. */
  footer?: ReactNode;
  /** False when the content scrolls or sizes itself. It then fills the screen without padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollHandle>;
}

/** Room below the focused field for its error. */
const KEYBOARD_CLEARANCE = 48;

export function Screen({ children, header, footer, isScrollable = true, scrollRef }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  const { isShort } = useLayout();
  const isAboveTabBar = isOnTab && !isShort;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const isFooterSticky = !isOnTab && !(isShort && isScrollable);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.flexible, { backgroundColor: colors.background }]}>
      {header}
      {isScrollable ? (
        <ScreenScrollView
          ref={scrollRef}
          bottomOffset={(isFooterSticky ? footerHeight : 0) + KEYBOARD_CLEARANCE}
          contentStyle={[
            styles.column,
            styles.content,
            !footer && { paddingBottom: bottomInset + spacing.lg },
          ]}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View style={styles.flexible}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: bottomInset }}
          style={[
            styles.footerBar,
            {
              backgroundColor: colors.surface,
              borderColor: colors.track,
              boxShadow: `0 -2px 8px ${colors.shadow}`,
              paddingBottom: bottomInset,
            },
          ]}
        >
          <View
            style={[styles.column, styles.footer, isShort && styles.shortFooter]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <MaxFontScaleContext value={FOOTER_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
  shortFooter: { paddingVertical: spacing.xs },
});
