import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The photo's frame has a fixed size, so this text grows less. */
const MAX_TEXT_SCALE = 1.3;

const NOT_SYNCED_CONTENT = {
  icon: 'cloud-download-outline',
  label: 'Not synced',
  title: 'This photo is not on this device yet',
  advice: 'It appears here once both devices have synced.',
} as const;
const DAMAGED_CONTENT = {
  icon: 'alert-circle-outline',
  label: 'Damaged',
  title: 'This photo’s file is damaged',
  advice: 'Delete it and add the photo again.',
} as const;

interface MissingPhotoProps {
  isDamaged: boolean;
  isThumbnail?: boolean;
}

export function MissingPhoto({ isDamaged, isThumbnail = false }: MissingPhotoProps) {
  const { icon, label, title, advice } = isDamaged ? DAMAGED_CONTENT : NOT_SYNCED_CONTENT;
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.container,
        isThumbnail && styles.thumbnail,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Icon name={icon} color={colors.textSecondary} size={isThumbnail ? 18 : 40} />
      <Text
        variant={isThumbnail ? 'caption' : 'bodyStrong'}
        isCentered
        maxFontSizeMultiplier={isThumbnail ? 1 : MAX_TEXT_SCALE}
        style={!isThumbnail && styles.text}
      >
        {isThumbnail ? label : title}
      </Text>
      {!isThumbnail && (
        <Text
          variant="secondary"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.text}
        >
          {advice}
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
