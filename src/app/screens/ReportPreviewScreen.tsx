import { InspectionStatusTag } from '@/components/inspections/InspectionStatusTag';
import { FailedImagesBanner } from '@/components/report/FailedImagesBanner';
import { ReportActions } from '@/components/report/ReportActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ProgressScreen } from '@/components/ui/ProgressScreen';
import { Screen } from '@/components/ui/Screen';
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
      <ProgressScreen
        header={plainHeader}
        icon="document-text-outline"
        title="Generating the PDF"
        message="This works without a signal."
        fraction={state.fraction}
        onCancel={navigation.goBack}
      />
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
      <FailedImagesBanner paths={report.failedImagePaths} />
      <HtmlPreview html={report.html} />
    </Screen>
  );
}
