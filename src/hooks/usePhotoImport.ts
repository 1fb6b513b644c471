import { useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { formatCount } from '@/domain/text';
import type { PhotoTarget } from '@/stores/loadAppStores';
import { finishImport, importPhotos } from '@/stores/photoImport';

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
        // Resizing also writes a file, so its error does not tell the two causes apart.
        message:
          'A damaged file, or one that is not a picture, cannot be added. ' +
          'If this device is full, free up some space and try again.',
        confirmLabel: 'Try again',
        cancelLabel: 'Discard',
      });
      if (!shouldRetry) return finishImport(services, stores, { ...target, uris });
      uris = await importPhotos(services, stores, { ...target, uris });
    }
  };
}
