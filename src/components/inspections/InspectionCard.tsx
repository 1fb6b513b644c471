import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { StatusMeter } from '@/components/ui/StatusMeter';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { splitAddress } from '@/domain/address';
import { formatShortDate } from '@/domain/dates';
import { INSPECTION_STATUS_LABELS } from '@/domain/inspectionStatus';
import type { InspectionSummary } from '@/domain/inspectionSummary';
import { STATUS_LABELS } from '@/domain/result';
import { SYSTEM_TYPE_LABELS } from '@/domain/systemType';
import { useInspectionMenu } from '@/hooks/useInspectionMenu';
import { useLayout } from '@/hooks/useLayout';

import { InspectionStatusTag } from './InspectionStatusTag';

export function InspectionCard({ summary }: { summary: InspectionSummary }) {
  const navigation = useNavigation();
  const openMenu = useInspectionMenu();
  const { isCompact } = useLayout();
  const { id, address, clientName, status, result, nextServiceDate } = summary;
  const { street } = splitAddress(address);
  const date = formatShortDate(summary.date);
  const facts = [
    address,
    clientName,
    date,
    INSPECTION_STATUS_LABELS[status],
    STATUS_LABELS[result],
  ];
  return (
    <View style={styles.container}>
      <Card
        isAccented
        style={styles.card}
        action={{
          label: facts.join(', '),
          onPress: () => navigation.navigate('Inspection', { inspectionId: id }),
        }}
      >
        <Row gap="md" style={isCompact && styles.stacked}>
          {!isCompact && <IconDisc name="home-outline" />}
          <View style={isCompact ? styles.stackedTitles : styles.titles}>
            <Text variant="cardTitle">{street}</Text>
            <Text variant="secondary" color="textSecondary">
              {clientName} · {SYSTEM_TYPE_LABELS[summary.systemType]}
            </Text>
          </View>
          <StatusBadge status={result} />
        </Row>
        <StatusMeter counts={summary.counts} />
        <Row canWrap style={styles.tags}>
          <InspectionStatusTag status={status} />
          <Tag icon="calendar-outline" label={date} />
          <Tag icon="book-outline" label={summary.codePackName} />
          {nextServiceDate !== null && (
            <Tag icon="alarm-outline" label={`Next service ${formatShortDate(nextServiceDate)}`} />
          )}
        </Row>
      </Card>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${street}`}
          color="textSecondary"
          onPress={() => openMenu(summary)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md - 2 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  stackedTitles: { alignSelf: 'stretch' },
  tags: { gap: spacing.sm - 2, paddingRight: spacing.lg },
  // A sibling of the card, since a screen reader cannot reach a button inside a button.
  menuButton: { position: 'absolute', right: 0, bottom: spacing.sm - 2 },
});
