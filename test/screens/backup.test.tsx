import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { rejectOnAbort } from '@/services/tasks';

import { attachPhoto, buildInspection, seedRecords } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { launchApp, pressButton, pressTab, renderApp } from '../support/renderApp';

async function startBackup() {
  await pressTab('Settings');
  await pressButton(/^Backup and restore/);
  await pressButton('Back up now');
}

async function renderCreatedBackup(services = createTestServices()) {
  await renderApp({ services, inspections: [attachPhoto(buildInspection())] });
  await startBackup();
  return services;
}

test('the backup goes out through the share sheet as one zip', async () => {
  const { sharer } = await renderCreatedBackup();
  await pressButton('Share backup');
  expect(sharer.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\.zip$/),
    fileName: expect.stringMatching(/^Tankside-backup-[\d-]+\.zip$/),
    mimeType: 'application/zip',
  });
});

test('Settings shows the date of a backup that the user says is saved', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  await renderCreatedBackup();
  await pressButton('Share backup');
  await pressButton('Yes, it is saved');
  await pressButton('Back');
  expect(screen.getByText('Last backup Jan 8, 2027')).toBeOnTheScreen();
});

test('a dismissed share sheet does not count as a backup', async () => {
  await renderCreatedBackup();
  await pressButton('Share backup');
  await pressButton('Not yet');
  await pressButton('Back');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('saving to a directory counts without a confirmation', async () => {
  await renderCreatedBackup();
  await pressButton('Save to a folder');
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});

test('a failed save is shown, and the file stays ready', async () => {
  const { sharer } = await renderCreatedBackup();
  sharer.saveFile.mockRejectedValue(new Error('EACCES'));
  await pressButton('Save to a folder');
  expect(screen.getByText('Could not save the backup')).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByRole('button', { name: 'Share backup' })).toBeOnTheScreen();
});

test('a running backup shows progress and can be cancelled', async () => {
  const services = createTestServices();
  services.archiver.createArchive = (_directory, _path, signal) =>
    rejectOnAbort(new Promise(() => {}), signal);
  await renderCreatedBackup(services);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 52 });
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  expect(screen.queryByText('Could not make the backup')).toBeNull();
});

test('a full disk says how much space to free', async () => {
  const services = createTestServices();
  services.files.getFreeBytes = async () => 0;
  await renderCreatedBackup(services);
  expect(screen.getByText(/^Free up 20\.0 MB/)).toBeOnTheScreen();
});

test('the user is told of an unreadable inspection that was left out', async () => {
  const services = createTestServices();
  const inspection = buildInspection();
  const { keys } = await seedRecords(services, { inspections: [inspection] });
  await services.keyValueStore.setItem(keys.inspectionPrefix + inspection.id, '{');
  await launchApp(services);
  await startBackup();
  expect(screen.getByText('1 inspection left out')).toBeOnTheScreen();
});

test('the list has no reminder for recent work', async () => {
  await renderApp({ inspections: [buildInspection()] });
  expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
});

test('the reminder for 30-day-old work leads to a backup, which clears it', async () => {
  const inspections = [buildInspection()];
  jest.setSystemTime(Date.now() + 31 * millisecondsInDay);
  await renderApp({ inspections });
  await pressButton('Back up');
  await pressButton('Back up now');
  await pressButton('Save to a folder');
  await pressButton('Back');
  expect(screen.getByText('418 Cedar Hollow Rd')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
});
