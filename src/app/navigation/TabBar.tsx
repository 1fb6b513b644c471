import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Inspections: { selected: 'clipboard', unselected: 'clipboard-outline' },
  Reference: { selected: 'book', unselected: 'book-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
  Checklist: { selected: 'checkbox', unselected: 'checkbox-outline' },
  Perc: { selected: 'water', unselected: 'water-outline' },
  Site: { selected: 'location', unselected: 'location-outline' },
  Report: { selected: 'document-text', unselected: 'document-text-outline' },
};

/** Four labels must fit across 320 pt. iOS shows a larger copy on a long press. */
const LABEL_MAX_FONT_SCALE = 1.25;

/** A phone in landscape has no height to spare, so its tabs stand at the side. */
export function useTabBarPosition(): 'left' | 'bottom' {
  return useLayout().isShort ? 'left' : 'bottom';
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const isVertical = useTabBarPosition() === 'left';
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[isVertical ? styles.sideBar : styles.bottomBar, barStyle]}>
      <View role="tablist" style={isVertical ? styles.tabColumn : styles.tabRow}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[name]?.[isSelected ? 'selected' : 'unselected'];
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isVertical && styles.tabInRow]}
            >
              <View
                style={[styles.pill, isSelected && { backgroundColor: colors.primaryTintStrong }]}
              >
                {icon && <Icon name={icon} color={colors[color]} size={24} />}
              </View>
              <Text variant="caption" color={color} maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { borderTopWidth: 1, alignItems: 'center' },
  sideBar: { borderRightWidth: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  tabColumn: { flex: 1, maxHeight: 320, justifyContent: 'space-evenly' },
  tabRow: { flexDirection: 'row', width: '100%', maxWidth: sizes.contentWidth },
  tabInRow: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  tab: { alignItems: 'center', gap: 2 },
  pill: {
    width: 60,
    height: 32,
    borderRadius: radius.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
