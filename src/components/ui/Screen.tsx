import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The main action. It stays in view, and above the keyboard except on a tab. */
  footer?: ReactNode;
  /** False when the content scrolls or sizes itself. It then fills the screen without padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Room below the focused field for its error. */
const KEYBOARD_CLEARANCE = 48;

export function Screen({ children, header, footer, isScrollable = true, scrollRef }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isOnTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const background = { backgroundColor: colors.background };
  return (
    <View style={[styles.fill, background]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(isOnTab ? 0 : footerHeight) + KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.column,
            styles.content,
            !footer && { paddingBottom: bottomInset + spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          enabled={!isOnTab}
          offset={{ opened: bottomInset }}
          style={[background, { paddingBottom: bottomInset }]}
        >
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
