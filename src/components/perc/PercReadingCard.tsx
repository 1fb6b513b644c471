import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { PercReading } from '@/domain/inspection';
import { formatNumber } from '@/domain/numberInput';
import { computeReadingMpi, formatInches, formatMpi } from '@/domain/perc';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

interface PercReadingCardProps {
  reading: PercReading;
  onPress(): void;
}

export function PercReadingCard({ reading, onPress }: PercReadingCardProps) {
  const { colors } = useTheme();
  const { isCompact, isNarrow } = useLayout();
  const mpi = formatMpi(computeReadingMpi(reading));
  const measurement = `${formatNumber(reading.minutes)} min · ${formatInches(reading.inches)} in drop`;
  const label = `${reading.holeLabel}, ${measurement}, ${mpi} minutes per inch`;
  return (
    <Card isAccented action={{ label, onPress }}>
      <Row gap="md">
        {!isCompact && <IconDisc name="water-outline" />}
        <View style={[styles.content, !isNarrow && styles.sideBySide]}>
          <View style={styles.description}>
            <Text variant="cardTitle">{reading.holeLabel}</Text>
            <Text variant="secondary" color="textSecondary">
              {measurement}
            </Text>
          </View>
          <View style={isNarrow ? styles.inlineRate : styles.rate}>
            <Text variant="title">{mpi}</Text>
            <Text variant="secondary" color="textSecondary">
              MPI
            </Text>
          </View>
        </View>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  description: { flexGrow: 1, flexShrink: 1, gap: 2 },
  inlineRate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.xs },
  rate: { alignItems: 'flex-end', marginVertical: -spacing.xs },
});
