import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import { useDialogs } from '@/contexts/dialogContext';
import { hasPoorAccuracy } from '@/domain/coordinates';
import { editRecord } from '@/domain/inspectionEdits';
import { useGpsCapture } from '@/hooks/useGpsCapture';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import { CaptureFailureBanner } from './CaptureFailureBanner';
import { CaptureProgress } from './CaptureProgress';
import { PositionSummary } from './PositionSummary';
import { SiteCardHeading } from './SiteCardHeading';

export function GpsCard() {
  const position = useInspectionSelector(({ gps }) => gps.position);
  const editInspection = useEditInspection();
  const { askConfirmation } = useDialogs();
  const { isCapturing, failure, startCapture, cancelCapture, openManualEntry } = useGpsCapture();
  const isImprecise = position !== null && hasPoorAccuracy(position);
  const shouldRetry = failure !== null || isImprecise;
  const captureLabel = position ? 'Capture again' : 'Capture GPS';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      tone: 'danger',
      title: 'Remove this position?',
      message: 'The report will have no GPS coordinates until you add them again.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed)
      editInspection((inspection) => editRecord(inspection, 'gps', { position: null }));
  }

  return (
    <Card isAccented>
      <SiteCardHeading
        icon="location-outline"
        title="GPS position"
        subtitle={position ? 'Prints on the report' : 'Stand at the tank and capture it'}
      />
      {position && <PositionSummary position={position} />}
      {failure && <CaptureFailureBanner failure={failure} />}
      {isImprecise && !failure && !isCapturing && (
        <Banner
          tone="warning"
          title="Accuracy is poor"
          message="Move into the open, check that Precise Location is on, and retry."
        />
      )}
      {isCapturing ? (
        <>
          <CaptureProgress />
          <Button variant="secondary" label="Cancel" onPress={cancelCapture} />
        </>
      ) : (
        <Button
          variant={position && !shouldRetry ? 'secondary' : 'primary'}
          icon={shouldRetry ? 'refresh' : 'locate'}
          label={shouldRetry ? 'Retry' : captureLabel}
          onPress={startCapture}
        />
      )}
      <Row canWrap style={styles.links}>
        <Button
          variant="link"
          label={position ? 'Edit manually' : 'Enter manually'}
          onPress={openManualEntry}
        />
        {position && !isCapturing && (
          <Button
            variant="dangerLink"
            label="Remove"
            accessibilityLabel="Remove position"
            onPress={confirmRemoval}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-around', marginVertical: -spacing.sm },
});
