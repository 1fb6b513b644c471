import { MAX_PHOTOS_PER_PICK } from '@/constants/limits';
import { useInspectionId, useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';

import { useExclusiveTask } from './useExclusiveTask';
import { usePhotoImport } from './usePhotoImport';

interface PhotoCapture {
  isCapturing: boolean;
  takePhoto(): void;
  pickPhotos(): void;
}

export function usePhotoCapture(itemId: string): PhotoCapture {
  const inspectionId = useInspectionId();
  const { camera, openSystemSettings } = useServices();
  const { photoTarget, storage } = useStores();
  const { askChoice, showMessage } = useDialogs();
  const importPhotos = usePhotoImport();
  const { isRunning, runTask } = useExclusiveTask();

  const openLibrary = () => camera.pickPhotos(MAX_PHOTOS_PER_PICK);

  async function offerAlternatives(title: string, message: string): Promise<string[]> {
    const choice = await askChoice({
      tone: 'warning',
      title,
      message,
      choices: [
        { label: 'Choose from library', value: 'library' },
        { label: 'Open Settings', value: 'settings', variant: 'secondary' },
      ],
    });
    if (choice === 'settings') await openSystemSettings();
    return choice === 'library' ? openLibrary() : [];
  }

  async function openCamera(): Promise<string[]> {
    const result = await camera.takePhoto().catch(() => null);
    if (result === null) {
      return offerAlternatives(
        'Could not open the camera',
        'You can add a photo you already took.',
      );
    }
    if (result.status === 'denied') {
      return offerAlternatives(
        'Camera access is off',
        'Allow the camera for Tankside in Settings, or add a photo you already took.',
      );
    }
    return result.status === 'captured' ? [result.uri] : [];
  }

  async function capturePhotos(getUris: () => Promise<string[]>): Promise<void> {
    // Android may terminate the app behind the camera, so everything is stored before it opens.
    photoTarget.setValue({ inspectionId, itemId, uris: [] });
    await storage.flushWrites();
    const uris = await getUris().catch(async () => {
      await showMessage({
        tone: 'danger',
        title: 'Could not open that photo',
        message: 'If it is stored in the cloud, connect to the internet and try again.',
      });
      return [];
    });
    await importPhotos({ inspectionId, itemId, uris });
  }

  return {
    isCapturing: isRunning,
    takePhoto: () => void runTask(() => capturePhotos(openCamera)),
    pickPhotos: () => void runTask(() => capturePhotos(openLibrary)),
  };
}
