import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices, useStores } from '@/contexts/appContexts';

import { usePhotoImport } from './usePhotoImport';

/** After termination during a capture, adds the photo and returns to its inspection. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const { camera } = useServices();
  const { photoTarget } = useStores();
  const importPhotos = usePhotoImport();

  const recoverPhotos = useEffectEvent(async () => {
    const target = photoTarget.getState();
    if (target === null) return;
    const pendingUris = await camera.getPendingPhotos().catch(() => []);
    await importPhotos({ ...target, uris: [...target.uris, ...pendingUris] });
    navigation.navigate('Inspection', { inspectionId: target.inspectionId });
  });

  useEffect(() => void recoverPhotos(), []);
}
