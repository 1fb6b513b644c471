import type { Camera } from '@/services/camera/camera';

import { getDevSetting } from '../settings/devSettings';
import { simulateFault } from './simulate';

export function addCameraOutcomes(camera: Camera): Camera {
  return {
    ...camera,
    async takePhoto() {
      const outcome = getDevSetting('camera');
      if (outcome === 'denied' || outcome === 'cancelled') return { status: outcome };
      await simulateFault(outcome);
      return camera.takePhoto();
    },
    async pickPhotos(maxCount) {
      const outcome = getDevSetting('photoLibrary');
      if (outcome === 'cancelled') return [];
      await simulateFault(outcome);
      return camera.pickPhotos(maxCount);
    },
  };
}
