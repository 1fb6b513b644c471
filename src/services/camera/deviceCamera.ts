import * as ImagePicker from 'expo-image-picker';

import { getErrorCode } from '../nativeErrors';
import type { Camera } from './camera';

/** Quality 1 skips the picker's own compression; the image processor compresses once. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const deviceCamera: Camera = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    try {
      const [uri] = getUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
      return uri ? { status: 'captured', uri } : { status: 'cancelled' };
    } catch (error) {
      // Android 9 and earlier also ask for the storage permission inside launchCameraAsync.
      if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
      throw error;
    }
  },

  // The system photo picker runs in its own process and needs no permission.
  async pickPhotos(maxCount) {
    return getUris(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    );
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },
};
