import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { SaveFailureBanner } from './SaveFailureBanner';
import { Text } from './Text';

/** The header does not scroll, so its text grows less, to leave room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.3;

interface HeaderFrameProps {
  /** `root`: a tab. `pushed`: has Back. `sheet`: a page sheet. `fullScreen`: a covering modal. */
  kind: 'root' | 'pushed' | 'sheet' | 'fullScreen';
  children: ReactNode;
}

interface HeaderProps extends Pick<HeaderFrameProps, 'kind'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderFrame({ kind, children }: HeaderFrameProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isBelowStatusBar = kind === 'sheet' && Platform.OS === 'ios';
  const paddingTop = isBelowStatusBar ? spacing.xs : insets.top;
  return (
    <View>
      <View style={[styles.header, { backgroundColor: colors.surface, paddingTop }]}>
        <Row gap={kind === 'root' ? 'md' : 'xs'} style={styles.row}>
          {kind !== 'root' && (
            <View style={styles.closeButton}>
              <IconButton
                icon={kind === 'pushed' ? 'chevron-back' : 'close'}
                label={kind === 'pushed' ? 'Back' : 'Close'}
                onPress={navigation.goBack}
              />
            </View>
          )}
          {children}
        </Row>
      </View>
      <SaveFailureBanner />
    </View>
  );
}

export function Header({ title, subtitle, kind, leading, trailing }: HeaderProps) {
  return (
    <HeaderFrame kind={kind}>
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={kind === 'root' ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 2, borderBottomColor: brandColors.orange },
  row: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  closeButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
