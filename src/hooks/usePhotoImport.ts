import { useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { formatCount } from '@/domain/text';
import type { PhotoTarget } from '@/stores/loadAppStores';
import { importPhotos } from '@/stores/photoImport';

/** Returns a function that imports photos, and offers to retry those that fail. */
export function usePhotoImport(): (target: PhotoTarget) => Promise<void> {
  const services = useServices();
  const stores = useStores();
  const { askConfirmation } = useDialogs();

  return async (target) => {
    let uris = await importPhotos(services, stores, target);
    while (uris.length > 0) {
      const shouldRetry = await askConfirmation({
        tone: 'warning',
        title: `Could not save ${formatCount(uris.length, 'photo')}`,
        message: 'This device may be full. Free up some space, then come back and try again.',
        confirmLabel: 'Try again',
        cancelLabel: 'Discard',
      });
      uris = shouldRetry ? await importPhotos(services, stores, { ...target, uris }) : [];
    }
  };
}
