import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { StatusMeter } from '@/components/ui/StatusMeter';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatShortDate } from '@/domain/dates';
import { INSPECTION_STATUS_LABELS } from '@/domain/inspectionStatus';
import type { InspectionSummary } from '@/domain/inspectionSummary';
import { STATUS_LABELS } from '@/domain/result';
import { SYSTEM_TYPE_LABELS } from '@/domain/systemType';
import { splitAddress } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';

import { InspectionStatusTag } from './InspectionStatusTag';

export function InspectionCard({ summary }: { summary: InspectionSummary }) {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { id, address, clientName, status, result, nextServiceDate } = summary;
  const date = formatShortDate(summary.date);
  const label = [
    address,
    clientName,
    date,
    INSPECTION_STATUS_LABELS[status],
    STATUS_LABELS[result],
  ];
  return (
    <Card
      isAccented
      style={styles.card}
      action={{
        label: label.join(', '),
        onPress: () => navigation.navigate('Inspection', { inspectionId: id }),
      }}
    >
      <Row gap="md" style={isCompact && styles.stacked}>
        {!isCompact && <IconDisc name="home-outline" />}
        <View style={!isCompact && styles.titles}>
          <Text variant="cardTitle">{splitAddress(address).street}</Text>
          <Text variant="secondary" color="textSecondary">
            {clientName} · {SYSTEM_TYPE_LABELS[summary.systemType]}
          </Text>
        </View>
        <StatusBadge status={result} />
      </Row>
      <StatusMeter counts={summary.counts} />
      <Row canWrap>
        <Tag icon="calendar-outline" label={date} />
        <Tag icon="book-outline" label={summary.codePackName} />
        <View style={!isCompact && styles.status}>
          <InspectionStatusTag status={status} />
        </View>
      </Row>
      {nextServiceDate !== null && (
        <Row>
          <Tag icon="alarm-outline" label={`Next service ${formatShortDate(nextServiceDate)}`} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md - 2 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  status: { marginLeft: 'auto' },
});
