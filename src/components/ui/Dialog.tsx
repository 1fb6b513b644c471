import { Children, useEffect, type ReactNode } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOOTER_MAX_FONT_SCALE, radius, spacing } from '@/constants/theme';
import type { DialogText } from '@/contexts/dialogContext';
import { MaxFontScaleContext } from '@/contexts/maxFontScaleContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { getToneColors, TONE_ICONS } from './tones';

/** At the default text size. */
const DIALOG_WIDTH = 380;
/** These stay in view while a long message scrolls. A longer menu scrolls with its title. */
const MAX_FIXED_BUTTON_COUNT = 3;
const PADDING = spacing.lg + spacing.xs;

interface DialogProps extends DialogText {
  onDismiss(): void;
  children: ReactNode;
}

/** An overlay rather than a native modal, so that iOS can present the camera or mail right after. */
export function Dialog({ title, message, tone = 'info', icon, onDismiss, children }: DialogProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { isNarrow, isShort, fontScale } = useLayout();
  useAnnouncement(`${title}\n${message}`);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  const areButtonsFixed = Children.count(children) <= MAX_FIXED_BUTTON_COUNT;
  const buttons = (
    <View style={styles.buttons}>
      <MaxFontScaleContext value={FOOTER_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        {
          backgroundColor: theme.colors.scrim,
          paddingHorizontal: Math.max(insets.left, insets.right, spacing.lg),
          paddingTop: insets.top + spacing.sm,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        aria-live="assertive"
        onAccessibilityEscape={onDismiss}
        style={[
          styles.dialog,
          { backgroundColor: theme.colors.surface, maxWidth: DIALOG_WIDTH * fontScale },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.scrollView}>
          <View style={styles.text}>
            {!isNarrow && !isShort && (
              <IconDisc
                name={icon ?? TONE_ICONS[tone]}
                size={60}
                colors={getToneColors(theme, tone)}
              />
            )}
            <Text variant="heading" role="heading" isCentered>
              {title}
            </Text>
            <Text color="textSecondary" isCentered>
              {message}
            </Text>
          </View>
          {!areButtonsFixed && buttons}
        </ScrollView>
        {areButtonsFixed && buttons}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.card + spacing.xs,
  },
  // Yoga would let a growing child stretch the dialog to the screen's height.
  scrollView: { flexGrow: 0 },
  text: { alignItems: 'center', gap: spacing.md, padding: PADDING, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, padding: PADDING, paddingTop: spacing.md },
});
