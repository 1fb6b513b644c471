import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { radius, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UndoBarProps {
  message: string;
  onUndo(): void;
  onDismiss(): void;
}

/** Has no timeout, since a gloved user may need longer than any that would be chosen. */
export function UndoBar({ message, onUndo, onDismiss }: UndoBarProps) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInDown.duration(150)}
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      <Touchable label="Undo" onPress={() => onUndo()} style={styles.undoButton}>
        <Text variant="bodyStrong" color="inverseLink">
          Undo
        </Text>
      </Touchable>
      <IconButton icon="close" label="Dismiss" color="onInverseSurface" onPress={onDismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  undoButton: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
