import * as ImagePicker from 'expo-image-picker';

import { deviceCamera } from '@/services/camera/deviceCamera';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const CANCELLED = { canceled: true, assets: null };
const buildResult = (...uris: string[]) => ({
  canceled: false,
  assets: uris.map((uri) => ({ uri, width: 4032, height: 3024 })),
});

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the captured photo', async () => {
  picker.launchCameraAsync.mockResolvedValue(buildResult('file:///a.jpg'));

  expect(await deviceCamera.takePhoto()).toEqual({ status: 'captured', uri: 'file:///a.jpg' });
});

test('reports a closed camera as cancelled', async () => {
  picker.launchCameraAsync.mockResolvedValue(CANCELLED);

  expect(await deviceCamera.takePhoto()).toEqual({ status: 'cancelled' });
});

test('does not open the camera without permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceCamera.takePhoto()).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports the storage permission refused on Android 9 as denied', async () => {
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await deviceCamera.takePhoto()).toEqual({ status: 'denied' });
});

test('rejects when the camera fails', async () => {
  picker.launchCameraAsync.mockRejectedValue(new Error('No camera'));

  await expect(deviceCamera.takePhoto()).rejects.toThrow('No camera');
});

test.each([
  [1, false],
  [20, true],
])('limits the library to %i photos', async (selectionLimit, allowsMultipleSelection) => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('file:///a.jpg'));

  expect(await deviceCamera.pickPhotos(selectionLimit)).toEqual(['file:///a.jpg']);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit, allowsMultipleSelection }),
  );
});

test('returns no photos when the library is closed', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await deviceCamera.pickPhotos(20)).toEqual([]);
});

test.each([
  ['a photo', buildResult('file:///a.jpg'), ['file:///a.jpg']],
  ['nothing', null, []],
  ['an error', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, []],
])('recovers the pending result when it is %s', async (_name, result, expectedUris) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await deviceCamera.getPendingPhotos()).toEqual(expectedUris);
});
