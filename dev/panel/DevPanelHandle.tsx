import { Pressable, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { brandColors, radius, sizes, spacing } from '@/constants/theme';

import { useDevSettings } from '../settings/devSettings';
import { DevPanel } from './DevPanel';

const useIsPanelOpen = create<boolean>(() => false);

export function openDevPanel(): void {
  useIsPanelOpen.setState(true);
}

export function DevPanelHandle() {
  const isOpen = useIsPanelOpen();
  const isHidden = useDevSettings((settings) => settings.panelHandle === 'hidden');
  if (isOpen) return <DevPanel onClose={() => useIsPanelOpen.setState(false)} />;
  if (isHidden) return null;
  return (
    <Pressable
      role="button"
      aria-label="Open the dev panel"
      hitSlop={spacing.md}
      onPress={openDevPanel}
      style={styles.handle}
    >
      <Icon name="construct" size={11} color={brandColors.white} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // As wide as the screen's margin, so that it covers no content.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.chip,
    borderBottomLeftRadius: radius.chip,
    backgroundColor: brandColors.heroEnd,
    opacity: 0.6,
  },
});
