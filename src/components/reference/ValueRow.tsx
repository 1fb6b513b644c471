import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface ValueRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  isMuted?: boolean;
}

const MIN_TITLE_WIDTH = 140;

/** A row of a reference table. Its value moves below the title when both do not fit. */
export function ValueRow({ title, subtitle, value, isMuted = false }: ValueRowProps) {
  const flexBasis = MIN_TITLE_WIDTH * useLayout().fontScale;
  return (
    <Row
      accessible
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      canWrap
      style={styles.row}
    >
      <View style={[styles.text, { flexBasis }]}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant={isMuted ? 'body' : 'heading'} color={isMuted ? 'textSecondary' : 'text'}>
          {value}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.lg,
    minHeight: sizes.button,
    alignContent: 'center',
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
