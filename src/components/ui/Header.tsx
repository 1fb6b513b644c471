import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, HEADER_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { MaxFontScaleContext } from '@/contexts/maxFontScaleContext';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { SaveFailureBanner } from './SaveFailureBanner';
import { Text } from './Text';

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
  const { isShort } = useLayout();
  const isBelowStatusBar = kind === 'sheet' && Platform.OS === 'ios';
  const paddingTop = isBelowStatusBar ? spacing.xs : insets.top;
  return (
    <MaxFontScaleContext value={HEADER_MAX_FONT_SCALE}>
      <View style={[styles.header, { backgroundColor: colors.surface, paddingTop }]}>
        <Row gap={kind === 'root' ? 'md' : 'xs'} style={[styles.row, isShort && styles.shortRow]}>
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
    </MaxFontScaleContext>
  );
}

export function Header({ title, subtitle, kind, leading, trailing }: HeaderProps) {
  const { isNarrow } = useLayout();
  return (
    <HeaderFrame kind={kind}>
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant={kind === 'root' ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle && !(isNarrow && kind === 'root') ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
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
  shortRow: { minHeight: 52, paddingVertical: 2 },
  closeButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
