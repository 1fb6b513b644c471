import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { brandColors } from '@/constants/theme';
import { hasPoorAccuracy } from '@/domain/coordinates';
import { useGpsCapture } from '@/hooks/useGpsCapture';
import { useInspectionSelector } from '@/hooks/useInspection';
import { CAPTURE_TIMEOUT_MS } from '@/services/location/capturePosition';

import { CaptureFailureBanner } from './CaptureFailureBanner';
import { PositionSummary } from './PositionSummary';

export function GpsCard() {
  const position = useInspectionSelector(({ gps }) => gps.position);
  const { isCapturing, failure, startCapture, cancelCapture, openManualEntry } = useGpsCapture();
  const isImprecise = position !== null && hasPoorAccuracy(position);
  const shouldRetry = failure !== null || isImprecise;
  const captureLabel = position ? 'Capture again' : 'Capture GPS';

  return (
    <Card isAccented>
      <Row gap="md">
        <IconDisc name="location-outline" />
        <View style={styles.text}>
          <Text variant="cardTitle" role="heading">
            GPS position
          </Text>
          <Text variant="secondary" color="textSecondary">
            {position ? 'Prints on the report' : 'Stand at the tank and capture it'}
          </Text>
        </View>
      </Row>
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
          <Row
            gap="md"
            accessible
            role="progressbar"
            aria-label="Finding your position"
            aria-live="polite"
          >
            <ActivityIndicator color={brandColors.orange} style={styles.spinner} />
            <View style={styles.text}>
              <Text variant="bodyStrong">Finding your position…</Text>
              <Text variant="secondary" color="textSecondary">
                This can take up to {CAPTURE_TIMEOUT_MS / 1000} seconds.
              </Text>
            </View>
          </Row>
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
      <Button
        variant="link"
        label={position ? 'Edit manually' : 'Enter manually'}
        onPress={openManualEntry}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  spinner: { width: 44, height: 44 },
  link: { marginVertical: -8 },
});
