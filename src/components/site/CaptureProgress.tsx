import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { brandColors, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { CAPTURE_TIMEOUT_MS } from '@/services/location/capturePosition';

export function CaptureProgress() {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Finding your position"
      aria-live="polite"
      gap="md"
      style={[styles.panel, { backgroundColor: colors.primaryTint }]}
    >
      <ActivityIndicator color={brandColors.orange} />
      <View style={styles.text}>
        <Text variant="label">Finding your position…</Text>
        <Text variant="secondary" color="textSecondary">
          This can take up to {CAPTURE_TIMEOUT_MS / 1000} seconds.
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: 2 },
});
