import type { Camera } from '@/services/camera/camera';

import { PHOTO_ASSETS } from '../seed/sampleAssets';
import { getDevSetting } from '../settings/devSettings';
import { chooseFiles } from './chooseFiles';

let samplePhotoCount = 0;

async function choosePhotos(maxCount: number): Promise<string[]> {
  if (getDevSetting('photoSource') === 'sample') {
    const index = samplePhotoCount++ % PHOTO_ASSETS.length;
    return PHOTO_ASSETS.slice(index, index + 1).map((asset) => asset.uri);
  }
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
  return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
}

export const browserCamera: Camera = {
  async takePhoto() {
    const [uri] = await choosePhotos(1);
    return uri ? { status: 'captured', uri } : { status: 'cancelled' };
  },
  pickPhotos: choosePhotos,
  getPendingPhotos: async () => [],
};
