import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Row } from '@/components/ui/Row';
import { useLayout } from '@/hooks/useLayout';
import { useReportDelivery } from '@/hooks/useReportDelivery';
import type { GeneratedReport } from '@/services/report/generateReport';

export function ReportActions({ report }: { report: GeneratedReport }) {
  const { emailReport, shareReport, saveReport } = useReportDelivery(report);
  const { isCompact } = useLayout();
  return (
    <ButtonGroup>
      <Row>
        <Button
          variant="secondary"
          icon={isCompact ? undefined : 'share-outline'}
          label="Share"
          onPress={shareReport}
          style={styles.halfWidth}
        />
        <Button
          variant="secondary"
          icon={isCompact ? undefined : 'download-outline'}
          label="Save"
          onPress={saveReport}
          style={styles.halfWidth}
        />
      </Row>
      <Button icon="mail-outline" label="Email" onPress={emailReport} />
    </ButtonGroup>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
});
