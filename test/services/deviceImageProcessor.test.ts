import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { PHOTO_OPTIONS } from '@/constants/limits';
import { deviceImageProcessor } from '@/services/images/deviceImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///camera/photo.heic';
const output = new File(Paths.cache, 'resized.jpg');

/** Makes the source decode to this upright size, and tracks the native references in use. */
function mockSourceImage(width: number, height: number) {
  const liveReferences = new Set<object>();
  const saveImage = jest.fn(() => output.write('jpeg'));
  let size = { width, height };

  function createReference<Members extends object>(members: Members) {
    const reference = { ...members, release: () => liveReferences.delete(reference) };
    liveReferences.add(reference);
    return reference;
  }

  const saveAsync = async (options) => {
    saveImage(options);
    return { ...size, uri: output.uri, base64: options.base64 ? 'anBlZw==' : undefined };
  };
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() =>
    createReference({
      resize: (newSize) => (size = newSize),
      renderAsync: async () => createReference({ ...size, saveAsync }),
    }),
  );
  return { liveReferences, saveImage };
}

test.each([
  ['a landscape photo by its width', [4032, 3024], [1600, 1200]],
  ['a portrait photo by its height', [3024, 4032], [1200, 1600]],
  ['to whole pixels', [4000, 2251], [1600, 900]],
  ['a thin strip to at least one pixel', [20000, 2], [1600, 1]],
  ['nothing when the photo is small', [800, 600], [800, 600]],
])('scales %s', async (_name, [sourceWidth, sourceHeight], [width, height]) => {
  mockSourceImage(sourceWidth, sourceHeight);

  const image = await deviceImageProcessor.resizeImage(SOURCE_URI, PHOTO_OPTIONS);

  expect(image).toEqual({ uri: output.uri, width, height });
});

test('saves with the requested format and quality', async () => {
  const { saveImage } = mockSourceImage(4032, 3024);

  await deviceImageProcessor.resizeImage(SOURCE_URI, PHOTO_OPTIONS);

  expect(saveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7, base64: false });
});

test('releases every native reference', async () => {
  const { liveReferences } = mockSourceImage(4032, 3024);

  await deviceImageProcessor.resizeImage(SOURCE_URI, PHOTO_OPTIONS);

  expect(liveReferences.size).toBe(0);
});

test('releases every native reference when saving fails', async () => {
  const { liveReferences, saveImage } = mockSourceImage(4032, 3024);
  saveImage.mockImplementation(() => {
    throw new Error('Disk full');
  });

  await expect(deviceImageProcessor.resizeImage(SOURCE_URI, PHOTO_OPTIONS)).rejects.toThrow();
  expect(liveReferences.size).toBe(0);
});

test('leaves no file behind after encoding', async () => {
  mockSourceImage(1600, 1200);

  expect(await deviceImageProcessor.encodeImage(SOURCE_URI, PHOTO_OPTIONS)).toBe('anBlZw==');
  expect(output.exists).toBe(false);
});
