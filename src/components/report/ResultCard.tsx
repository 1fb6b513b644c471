import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { InspectionStatusTag } from '@/components/inspections/InspectionStatusTag';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { listApplicableItems } from '@/domain/checklist';
import { ANSWER_STATUSES, type Inspection } from '@/domain/inspection';
import { getInspectionStatus } from '@/domain/inspectionStatus';
import { computeItemResult, countStatuses, STATUS_LABELS } from '@/domain/result';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

export function ResultCard({ inspection }: { inspection: Inspection }) {
  const navigation = useNavigation();
  const { statusColors } = useTheme();
  const { isCompact } = useLayout();
  const counts = countStatuses(listApplicableItems(inspection));
  const { override } = inspection.verdict;
  const itemResultLabel = STATUS_LABELS[computeItemResult(inspection)];
  return (
    <Card isAccented style={styles.card}>
      <Row isSpread canWrap style={styles.titleRow}>
        <Row canWrap style={styles.title}>
          <Text variant="cardTitle">Overall result</Text>
          <InspectionStatusTag status={getInspectionStatus(inspection)} />
        </Row>
        <Button
          variant="link"
          label={override ? 'Change' : 'Override'}
          accessibilityLabel={override ? 'Change override' : 'Override'}
          onPress={() => navigation.navigate('Override', { inspectionId: inspection.id })}
        />
      </Row>
      <Row canWrap>
        {ANSWER_STATUSES.map((status) => {
          const { tint, onTint } = statusColors[status];
          return (
            <View
              key={status}
              accessible
              aria-label={`${counts[status]} ${STATUS_LABELS[status]}`}
              style={[styles.tile, isCompact && styles.halfWidth, { backgroundColor: tint }]}
            >
              <Text variant="title" style={{ color: onTint }}>
                {counts[status]}
              </Text>
              <Text variant="label" style={{ color: onTint }}>
                {STATUS_LABELS[status]}
              </Text>
            </View>
          );
        })}
      </Row>
      {override && (
        <Banner
          icon="swap-horizontal"
          title={`Overridden to ${STATUS_LABELS[override.result]}. The checklist gives ${itemResultLabel}.`}
          message={override.reason}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  halfWidth: { flexBasis: '40%' },
});
