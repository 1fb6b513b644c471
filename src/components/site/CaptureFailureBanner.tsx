import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/contexts/appContexts';
import type { CaptureFailure } from '@/services/location/capturePosition';

const FAILURE_TEXTS: Record<CaptureFailure, { title: string; message: string }> = {
  denied: {
    title: 'Location permission is off',
    message: 'Allow Tankside to use your location in Settings, or enter the coordinates manually.',
  },
  servicesOff: {
    title: 'Location services are off',
    message:
      'Turn on Location in your phone’s settings and retry, or enter the coordinates manually.',
  },
  timeout: {
    title: 'Could not get location',
    message:
      'No GPS signal arrived in time. Move away from trees and buildings and retry, or enter the coordinates manually.',
  },
  error: {
    title: 'Could not get location',
    message: 'The phone did not provide a position. Retry, or enter the coordinates manually.',
  },
};

export function CaptureFailureBanner({ failure }: { failure: CaptureFailure }) {
  const { openSystemSettings } = useServices();
  const settingsAction = { label: 'Open Settings', onPress: openSystemSettings };
  return (
    <Banner
      tone="warning"
      {...FAILURE_TEXTS[failure]}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
