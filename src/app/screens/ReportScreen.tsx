import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { NextServiceCard } from '@/components/report/NextServiceCard';
import { ReadinessList } from '@/components/report/ReadinessList';
import { ResultCard } from '@/components/report/ResultCard';
import { SignatureTile } from '@/components/report/SignatureTile';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { listReportWarnings } from '@/domain/reportWarnings';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useInspection } from '@/hooks/useInspection';
import { usePrintImagePreparation } from '@/hooks/usePrintImagePreparation';
import { useProfile } from '@/hooks/useProfile';
import { listMissingImagePaths } from '@/services/report/encodeReportImages';

export function ReportScreen() {
  const navigation = useNavigation();
  const inspection = useInspection();
  const { files } = useServices();
  const profile = useProfile();
  const { askConfirmation } = useDialogs();
  const { runTask } = useExclusiveTask();
  usePrintImagePreparation();

  async function confirmAndGenerate(): Promise<void> {
    const missingPaths = await listMissingImagePaths(files, inspection, profile);
    const warnings = listReportWarnings(inspection, missingPaths.length);
    const isConfirmed =
      warnings.length === 0 ||
      (await askConfirmation({
        tone: 'warning',
        title: 'This report is not finished',
        message: warnings.join('\n\n'),
        confirmLabel: 'Generate anyway',
        cancelLabel: 'Go back',
      }));
    if (isConfirmed) navigation.navigate('ReportPreview', { inspectionId: inspection.id });
  }

  return (
    <Screen
      footer={
        <Button
          icon="document-text-outline"
          label="Generate PDF"
          onPress={() => runTask(confirmAndGenerate)}
        />
      }
    >
      <ResultCard inspection={inspection} />
      <ReadinessList inspection={inspection} />
      <SectionHeading title="Signatures" />
      <Row canWrap gap="md" style={styles.signatures}>
        <SignatureTile inspection={inspection} signer="inspector" />
        <SignatureTile inspection={inspection} signer="client" />
      </Row>
      <NextServiceCard inspection={inspection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  signatures: { alignItems: 'stretch' },
});
