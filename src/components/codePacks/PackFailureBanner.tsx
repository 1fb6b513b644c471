import { Banner } from '@/components/ui/Banner';
import type { PackFailureReason } from '@/hooks/usePackUpdates';

const FAILURE_TEXTS: Record<PackFailureReason, { title: string; message: string }> = {
  unreachable: {
    title: 'No connection',
    message: 'Could not reach the code pack server. Try again when you have a signal.',
  },
  timeout: {
    title: 'The server took too long',
    message: 'Try again later, or on a better connection.',
  },
  serverError: {
    title: 'The server had a problem',
    message: 'Try again later. The packs you have still work.',
  },
  invalidPack: {
    title: 'This pack is not valid',
    message: 'It failed Tankside’s checks and was not installed. Try again later.',
  },
  newerFormat: {
    title: 'Update Tankside first',
    message: 'This pack needs a newer version of the app.',
  },
  storage: {
    title: 'Could not save the pack',
    message: 'Free up some space on this device, then try again.',
  },
};

export function PackFailureBanner({ reason }: { reason: PackFailureReason }) {
  return <Banner tone="warning" {...FAILURE_TEXTS[reason]} />;
}
