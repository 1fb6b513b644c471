import { screen } from '@testing-library/react-native';

import { listImagePaths } from '@/domain/inspectionEdits';

import {
  buildBackupZip,
  editBackupJson,
  editZipEntries,
  writePickedFile,
} from '../support/backups';
import { attachPhoto, buildInspection } from '../support/builders';
import {
  openInspection,
  pressButton,
  pressTab,
  readStoredInspection,
  renderApp,
} from '../support/renderApp';

const inspections = ['418 Cedar Hollow Rd', '77 Old Mill Ln'].map((address) =>
  attachPhoto(buildInspection({ address })),
);

const BUTTONS_BY_MODE = { Merge: ['Merge'], Replace: ['Replace', 'Replace everything'] };

async function openBackupScreen() {
  await pressTab('Settings');
  await pressButton(/^Backup and restore/);
}

async function chooseFile(services, bytes) {
  services.documents.pickDocument.mockResolvedValue(bytes && writePickedFile(services, bytes));
  await pressButton(/^Restore from a backup/);
  await pressButton('Choose backup file');
}

/** Launches a device with one inspection of its own, and picks the edited zip of another device. */
async function renderChosenBackup(editZip = (zip) => zip) {
  const zip = editZip(await buildBackupZip({ inspections }));
  const { services } = await renderApp({ inspections: [buildInspection({ address: 'Local Ln' })] });
  await openBackupScreen();
  await chooseFile(services, zip);
  return services;
}

test.each(Object.entries(BUTTONS_BY_MODE))(
  'acceptance check 10: two deleted inspections return with their photos under %s',
  async (_mode, buttonNames) => {
    const { services } = await renderApp({ inspections });
    await openBackupScreen();
    await pressButton('Back up now');
    await pressButton('Share backup');
    await pressButton('Yes, it is saved');
    const zip = services.files.readBytes(services.sharer.shareFile.mock.calls[0][0].uri);
    await pressButton('Back');
    await pressTab('Inspections');
    for (const { details } of inspections) {
      await openInspection(details.address);
      await pressButton('Inspection options');
      await pressButton('Delete inspection');
      await pressButton('Delete');
    }
    expect(await services.files.listFiles('inspections')).toEqual([]);

    await openBackupScreen();
    await chooseFile(services, zip);
    for (const name of [...buttonNames, 'OK']) await pressButton(name);

    for (const inspection of inspections) {
      const [photoPath] = listImagePaths(await readStoredInspection(services, inspection.id));
      expect(screen.getByText(inspection.details.address)).toBeOnTheScreen();
      expect(await services.files.readText(photoPath)).toBe(inspection.photos[0].filePath);
    }
  },
);

test('a new phone restores from the first-run screen and ends on the list', async () => {
  const { services } = await renderApp({ profile: null });
  await chooseFile(services, await buildBackupZip({ inspections }));
  await pressButton('Restore');
  await pressButton('OK');
  expect(screen.getByRole('heading', { name: 'Inspections' })).toBeOnTheScreen();
  expect(screen.getByText('77 Old Mill Ln')).toBeOnTheScreen();
});

test('the preview shows what the file holds', async () => {
  await renderChosenBackup();
  for (const text of ['2', 'Sample Septic Co.', '2 photos']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('missing photos are counted before the user chooses', async () => {
  const [photoPath] = listImagePaths(inspections[0]);
  await renderChosenBackup((zip) => editZipEntries(zip, (entries) => delete entries[photoPath]));
  expect(screen.getByText('Missing: 1 photo')).toBeOnTheScreen();
});

test('Replace says what it removes and that sync turns off', async () => {
  await renderChosenBackup();
  await pressButton('Replace');
  expect(screen.getByText(/removes 1 inspection .* Cloud sync turns off/)).toBeOnTheScreen();
});

test('declining Replace and leaving changes nothing and leaves no file', async () => {
  const services = await renderChosenBackup();
  for (const name of ['Replace', 'Cancel', 'Back', 'Back']) await pressButton(name);
  await pressTab('Inspections');
  expect(screen.getByText('Local Ln')).toBeOnTheScreen();
  expect(services.files.contents.size).toBe(0);
});

test('a file that is not a backup says so', async () => {
  await renderChosenBackup((zip) => zip.subarray(0, 100));
  expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();
});

test('a newer format says to update the app', async () => {
  await renderChosenBackup((zip) => editBackupJson(zip, (json) => (json.formatVersion = 2)));
  expect(screen.getByText('Update Tankside first')).toBeOnTheScreen();
});

test('cancelling the picker shows no error', async () => {
  await renderChosenBackup(() => null);
  expect(screen.getByText('Bring your records back')).toBeOnTheScreen();
});

test('a failed restore says that the records have not changed', async () => {
  const services = await renderChosenBackup();
  services.files.moveFile = () => Promise.reject(new Error('ENOSPC'));
  await pressButton('Merge');
  expect(screen.getByText('Could not restore')).toBeOnTheScreen();
  expect(screen.getByText(/Your records have not changed/)).toBeOnTheScreen();
});

test('Back during a restore cancels it and stays on the screen', async () => {
  const services = await renderChosenBackup();
  let finishMove;
  services.files.moveFile = () => new Promise((resolve) => (finishMove = resolve));
  await pressButton('Merge');
  await pressButton('Back');
  finishMove();
  expect(await screen.findByText('Bring your records back')).toBeOnTheScreen();
  expect(await readStoredInspection(services, inspections[0].id)).toBeNull();
});
