import { screen } from '@testing-library/react-native';

import { BAFFLE_LABEL } from '../support/builders';
import { launchApp, pressButton, relaunchApp, renderInspection } from '../support/renderApp';

const CAMERA_BUTTON = `Take photo: ${BAFFLE_LABEL}`;

const queryThumbnails = () => screen.queryAllByRole('button', { name: /^Photo \d+: Outlet/ });
const createPendingPromise = () => new Promise(() => {});

test('a photo is resized to 1600 px at quality 0.7 and shown under its item', async () => {
  const { services } = await renderInspection();
  await pressButton(CAMERA_BUTTON);
  expect(services.images.resizeImage).toHaveBeenCalledWith(expect.any(String), {
    maxEdge: 1600,
    quality: 0.7,
    format: 'jpeg',
  });
  expect(queryThumbnails()).toHaveLength(1);
});

test('cancelling the camera adds nothing', async () => {
  const { services } = await renderInspection();
  services.camera.takePhoto.mockResolvedValue({ status: 'cancelled' });
  await pressButton(CAMERA_BUTTON);
  expect(queryThumbnails()).toHaveLength(0);
});

test('a denied camera offers the library', async () => {
  const { services } = await renderInspection();
  services.camera.takePhoto.mockResolvedValue({ status: 'denied' });
  await pressButton(CAMERA_BUTTON);
  await pressButton('Choose from library');
  expect(queryThumbnails()).toHaveLength(1);
});

test('a denied camera links to the system settings', async () => {
  const { services } = await renderInspection();
  services.camera.takePhoto.mockResolvedValue({ status: 'denied' });
  await pressButton(CAMERA_BUTTON);
  await pressButton('Open Settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a photo that could not be written is added on retry', async () => {
  const { services } = await renderInspection();
  jest.spyOn(services.files, 'importFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton(CAMERA_BUTTON);
  expect(screen.getByText('Could not save 1 photo')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(queryThumbnails()).toHaveLength(1);
});

test('a discarded photo is not tried again at the next launch', async () => {
  const { services } = await renderInspection();
  jest.spyOn(services.files, 'importFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton(CAMERA_BUTTON);
  await pressButton('Discard');
  await relaunchApp(services);
  expect(services.images.resizeImage).toHaveBeenCalledTimes(1);
});

test('a file that cannot be decoded is not reported as only a storage failure', async () => {
  const { services } = await renderInspection();
  services.images.resizeImage.mockRejectedValue(new Error('Could not decode the image'));
  await pressButton(CAMERA_BUTTON);
  expect(screen.getByText(/one that is not a picture/)).toBeOnTheScreen();
});

test('a photo taken while the app was terminated reaches its item at the next launch', async () => {
  const { services } = await renderInspection();
  services.camera.takePhoto.mockImplementation(createPendingPromise);
  await pressButton(CAMERA_BUTTON);
  screen.unmount();
  services.camera.getPendingPhotos.mockResolvedValueOnce(await services.camera.pickPhotos());
  await launchApp(services);
  expect(queryThumbnails()).toHaveLength(1);
});

test('an import interrupted by termination resumes at the next launch', async () => {
  const { services } = await renderInspection();
  services.images.resizeImage.mockImplementationOnce(createPendingPromise);
  await pressButton(CAMERA_BUTTON);
  await relaunchApp(services);
  expect(queryThumbnails()).toHaveLength(1);
});
