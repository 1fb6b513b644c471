import { strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_ENTRY_COUNT, MAX_JSON_BYTES, MAX_UNPACKED_BYTES } from '@/domain/backupEntries';
import { listImagePaths } from '@/domain/inspectionEdits';

import {
  buildBackupZip,
  createDevice,
  editBackupJson,
  editZipEntries,
  extractZip,
  readBackupJson,
  restoreZip,
  snapshotStorage,
} from '../support/backups';
import { attachPhoto, buildInspection, massachusettsPack } from '../support/builders';

const inspection = attachPhoto(attachPhoto(buildInspection()));
const [photoPath] = listImagePaths(inspection);
let zip;
let device;

beforeEach(async () => {
  zip = await buildBackupZip({ inspections: [inspection] });
  device = await createDevice({ inspections: [attachPhoto(buildInspection())] });
});

const setEntry = (name, text) => () =>
  editZipEntries(zip, (entries) => (entries[name] = strToU8(text)));
const editJson = (edit) => () => editBackupJson(zip, edit);
const setPhotoPath = (path) => editJson((json) => (json.inspections[0].photos[0].filePath = path));

test.each([
  ['an empty file', () => new Uint8Array()],
  ['a file that is not a zip', () => strToU8('%PDF-1.7 an inspection report')],
  ['a truncated zip', () => zip.subarray(0, zip.length - 40)],
  ['a zip of other files', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['a zip of two backups', setEntry('older/backup.json', '{}')],
  ['truncated JSON', setEntry('backup.json', '{"format":')],
  ['another app’s JSON', setEntry('backup.json', '{"formatVersion":7}')],
  ['a record with a wrong field', editJson((json) => (json.inspections[0].items[0].status = 1))],
  ['a repeated inspection', editJson((json) => json.inspections.push(json.inspections[0]))],
  ['an invalid pack', editJson((json) => json.codePacks.push({ formatVersion: 1 }))],
  ['an entry in a parent directory', setEntry('inspections/../../outside.jpg', 'x')],
  ['an entry in a parent directory, with backslashes', setEntry('..\\outside.jpg', 'x')],
  ['an entry with an absolute path', setEntry('/outside.jpg', 'x')],
  ['a photo record in a parent directory', setPhotoPath('inspections/../../outside.jpg')],
  ['a photo record with a URI', setPhotoPath('file:///outside.jpg')],
  ['a photo record with another inspection’s file', setPhotoPath('inspections/other/photo.jpg')],
  ['a photo record with the profile’s file', setPhotoPath('profile/logo.png')],
  ['a logo with an inspection’s file', editJson((json) => (json.profile.logoPath = photoPath))],
  ['a repeated item', editJson(({ inspections: [{ items }] }) => items.push(items[0]))],
  ['a logo in a parent directory', editJson((json) => (json.profile.logoPath = '../logo.png'))],
  ['an inspection id with a path', editJson((json) => (json.inspections[0].id = '../profile'))],
])('%s is invalid and changes nothing', async (_name, createBytes) => {
  const storageBefore = snapshotStorage(device);
  await expect(extractZip(device, createBytes())).rejects.toMatchObject({ reason: 'invalid' });
  expect(snapshotStorage(device)).toEqual(storageBefore);
});

test.each([
  ['a backup', setEntry('backup.json', '{"format":"tankside-backup","formatVersion":2}')],
  ['a pack', editJson((json) => json.codePacks.push({ ...massachusettsPack, formatVersion: 2 }))],
])('%s in a newer format is told from an invalid file', async (_name, createBytes) => {
  await expect(extractZip(device, createBytes())).rejects.toMatchObject({ reason: 'newerFormat' });
});

describe('before extracting', () => {
  const jsonEntry = { path: 'backup.json', size: 100 };
  const createEntry = (size) => ({ path: 'photo.jpg', size });

  test.each([
    ['too many entries', 'tooLarge', [jsonEntry, ...Array(MAX_ENTRY_COUNT).fill(createEntry(1))]],
    ['too many unpacked bytes', 'tooLarge', [jsonEntry, createEntry(MAX_UNPACKED_BYTES)]],
    ['too much JSON', 'tooLarge', [{ ...jsonEntry, size: MAX_JSON_BYTES + 1 }]],
    ['more bytes than the disk has free', 'noSpace', [jsonEntry, createEntry(64e9)]],
  ])('a zip with %s is refused', async (_name, reason, entries) => {
    const archiver = { listEntries: async () => entries, extractArchive: jest.fn() };
    device.services.archiver = archiver;
    await expect(extractZip(device, zip)).rejects.toMatchObject({ reason });
    expect(archiver.extractArchive).not.toHaveBeenCalled();
  });
});

test('a disk that fills during extraction is reported as noSpace', async () => {
  device.services.archiver.extractArchive = async () => {
    device.services.files.getFreeBytes = async () => 0;
    throw new Error('ENOSPC');
  };
  await expect(extractZip(device, zip)).rejects.toMatchObject({ reason: 'noSpace' });
});

test('a photo that the zip lacks is counted', async () => {
  const incompleteZip = editZipEntries(zip, (entries) => delete entries[photoPath]);
  const { summary } = await extractZip(device, incompleteZip);
  expect(summary.missingImages).toEqual([{ kind: 'photo', path: photoPath }]);
});

test('an empty photo entry counts as missing', async () => {
  const { summary } = await extractZip(device, setEntry(photoPath, '')());
  expect(summary.missingImages).toEqual([{ kind: 'photo', path: photoPath }]);
});

test('JSON that a Windows editor saved with a BOM and CRLF is valid', async () => {
  const text = JSON.stringify(readBackupJson(zip), null, 2).replaceAll('\n', '\r\n');
  const { backup } = await extractZip(device, setEntry('backup.json', `\uFEFF${text}`)());
  expect(backup.inspections).toEqual([inspection]);
});

test.each([
  ['PowerShell', (name) => `My backup/${name}`.replaceAll('/', '\\')],
  ['zip -r', (name) => `My backup/${name}`],
])('a backup that %s zipped again has all of its photos', async (_name, renameEntry) => {
  const entries = Object.entries(unzipSync(zip)).map(([name, bytes]) => [renameEntry(name), bytes]);
  const { summary } = await extractZip(device, zipSync(Object.fromEntries(entries)));
  expect(summary.images).toHaveLength(2);
});

test('a backup that macOS unzipped and zipped again restores with its photos', async () => {
  const entries = { 'My backup/': new Uint8Array(), '__MACOSX/._My backup': strToU8('metadata') };
  for (const [name, bytes] of Object.entries(unzipSync(zip))) entries[`My backup/${name}`] = bytes;
  entries['My backup/.DS_Store'] = strToU8('metadata');
  entries['__MACOSX/My backup/._backup.json'] = strToU8('metadata');
  await restoreZip(device, zipSync(entries), 'replace');
  expect([...device.services.files.contents.keys()]).toEqual(listImagePaths(inspection));
});
