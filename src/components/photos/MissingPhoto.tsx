import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The photo's frame has a fixed size, so this text grows less. */
const MAX_TEXT_SCALE = 1.3;

export function MissingPhoto({ isThumbnail = false }: { isThumbnail?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.container,
        isThumbnail && styles.thumbnail,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Icon
        name="cloud-download-outline"
        color={colors.textSecondary}
        size={isThumbnail ? 18 : 40}
      />
      <Text
        variant={isThumbnail ? 'caption' : 'bodyStrong'}
        isCentered
        maxFontSizeMultiplier={isThumbnail ? 1 : MAX_TEXT_SCALE}
        style={!isThumbnail && styles.text}
      >
        {isThumbnail ? 'Not synced' : 'This photo is not on this device yet'}
      </Text>
      {!isThumbnail && (
        <Text
          variant="secondary"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.text}
        >
          It appears here once both devices have synced.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    borderRadius: radius.chip,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  // Clears the thumbnail's "Left out" strip.
  thumbnail: { paddingBottom: spacing.md },
  text: { paddingHorizontal: spacing.lg },
});
