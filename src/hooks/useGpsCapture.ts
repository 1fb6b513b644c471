import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useInspectionId, useServices } from '@/contexts/appContexts';
import { editRecord } from '@/domain/inspectionEdits';
import {
  capturePosition,
  type CaptureFailure,
  type CaptureOutcome,
} from '@/services/location/capturePosition';

import { useEditInspection } from './useInspection';

interface GpsCapture {
  isCapturing: boolean;
  failure: CaptureFailure | null;
  startCapture(): void;
  cancelCapture(): void;
  /** Cancels a running capture first, so that a late fix cannot replace what is typed. */
  openManualEntry(): void;
}

/** Captures the open inspection's position. */
export function useGpsCapture(): GpsCapture {
  const navigation = useNavigation();
  const inspectionId = useInspectionId();
  const { location, haptics } = useServices();
  const editInspection = useEditInspection();
  const [state, setState] = useState<'idle' | 'capturing' | CaptureFailure>('idle');
  const cancelRef = useRef<() => void>(null);

  useEffect(() => () => cancelRef.current?.(), []);

  function handleOutcome(outcome: CaptureOutcome): void {
    if ('position' in outcome) {
      editInspection((inspection) => editRecord(inspection, 'gps', outcome));
      haptics.playSuccess();
      setState('idle');
    } else if (outcome.failure === 'denied' && navigation.isFocused()) {
      setState('idle');
      navigation.navigate('Coordinates', { inspectionId, isAccessDenied: true });
    } else {
      setState(outcome.failure);
    }
  }

  function cancelCapture(): void {
    cancelRef.current?.();
    setState('idle');
  }

  return {
    isCapturing: state === 'capturing',
    failure: state === 'idle' || state === 'capturing' ? null : state,
    cancelCapture,
    startCapture() {
      cancelRef.current?.();
      setState('capturing');
      cancelRef.current = capturePosition(location, handleOutcome);
    },
    openManualEntry() {
      cancelCapture();
      navigation.navigate('Coordinates', { inspectionId });
    },
  };
}
