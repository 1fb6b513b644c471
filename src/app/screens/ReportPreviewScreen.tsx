import { StyleSheet, View } from 'react-native';

import { InspectionStatusTag } from '@/components/inspections/InspectionStatusTag';
import { ReportActions } from '@/components/report/ReportActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/appContexts';
import { getInspectionStatus } from '@/domain/inspectionStatus';
import { formatCount, formatFileSize } from '@/domain/text';
import { useInspectionSelector } from '@/hooks/useInspection';
import { useReportGeneration } from '@/hooks/useReportGeneration';

import type { ScreenProps } from '../navigation/routes';

export function ReportPreviewScreen({ navigation }: ScreenProps<'ReportPreview'>) {
  const { HtmlPreview } = useServices().views;
  const { state, retryGeneration } = useReportGeneration();
  const status = useInspectionSelector(getInspectionStatus);
  const plainHeader = <Header kind="fullScreen" title="Report" />;

  if (state.status === 'generating') {
    return (
      <Screen
        header={plainHeader}
        footer={<Button variant="secondary" label="Cancel" onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="document-text-outline"
          title="Generating the PDF"
          message="This works without a signal."
        >
          <View style={styles.progress}>
            <ProgressBar label="Generating the PDF" fraction={state.fraction} />
          </View>
        </EmptyState>
      </Screen>
    );
  }

  if (state.status === 'failed') {
    return (
      <Screen
        header={plainHeader}
        footer={<Button icon="refresh" label="Try again" onPress={retryGeneration} />}
      >
        <EmptyState
          icon="alert-circle-outline"
          title="Could not generate the PDF"
          message="Your inspection is safe. If this device is full, free up some space and try again."
        />
      </Screen>
    );
  }

  const { report } = state;
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          kind="fullScreen"
          title="Report"
          subtitle={`${formatCount(report.pageCount, 'page')} · ${formatFileSize(report.byteCount)}`}
          trailing={<InspectionStatusTag status={status} />}
        />
      }
      footer={<ReportActions report={report} />}
    >
      <HtmlPreview html={report.html} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 240, marginTop: spacing.sm },
});
