import { strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_ENTRY_COUNT, MAX_JSON_BYTES, MAX_UNPACKED_BYTES } from '@/domain/backupEntries';
import { listImagePaths } from '@/domain/inspectionEdits';

import {
  buildBackupZip,
  createDevice,
  editBackupJson,
  editZipEntries,
  extractZip,
  massachusettsPack,
  restoreZip,
  snapshotStorage,
} from '../support/backups';
import { attachPhoto, buildInspection } from '../support/builders';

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

test('a disk that fills during extraction is not blamed on the file', async () => {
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

test('a backup that macOS unzipped and zipped again restores with its photos', async () => {
  const entries = { 'My backup/': new Uint8Array(), '__MACOSX/._My backup': strToU8('metadata') };
  for (const [name, bytes] of Object.entries(unzipSync(zip))) entries[`My backup/${name}`] = bytes;
  entries['My backup/.DS_Store'] = strToU8('metadata');
  entries['__MACOSX/My backup/._backup.json'] = strToU8('metadata');
  await restoreZip(device, zipSync(entries), 'replace');
  expect([...device.services.files.contents.keys()]).toEqual(listImagePaths(inspection));
});
