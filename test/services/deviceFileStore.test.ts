import { File, Paths } from 'expo-file-system';

import { deviceFileStore as files } from '@/services/files/deviceFileStore';

// jest-expo backs expo-file-system with the library's own in-memory native module.
afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test.each([
  ['12 Oak St.pdf', '12%20Oak%20St.pdf'],
  ['Peña.pdf', 'Pe%C3%B1a.pdf'],
  ['Unit #4?.pdf', 'Unit%20%234%3F.pdf'],
  ['100%20.pdf', '100%2520.pdf'],
  ['Lot [A|B].pdf', 'Lot%20%5BA%7CB%5D.pdf'],
])('encodes the name %s exactly once', async (name, encodedName) => {
  await files.writeText(`reports/${name}`, 'content');

  const uri = files.getUri(`reports/${name}`);
  expect(uri).toBe(`${Paths.document.uri}reports/${encodedName}`);
  expect(await new File(uri).text()).toBe('content');
  expect(await files.listFiles('reports')).toEqual([`reports/${name}`]);
});

test('replaces an existing file on write', async () => {
  await files.writeText('a/note.txt', 'a long first text');
  await files.writeText('a/note.txt', 'second');

  expect(await files.readText('a/note.txt')).toBe('second');
});

test('stores base64 as its bytes', async () => {
  await files.writeBase64('a/image.png', 'AAH/');

  expect(await files.getFileSize('a/image.png')).toBe(3);
  expect(await files.readBase64('a/image.png')).toBe('AAH/');
});

test('reports no size for a missing file', async () => {
  expect(await files.getFileSize('missing.jpg')).toBeNull();
});

test('lists files at any depth', async () => {
  await files.writeText('a/one.txt', '1');
  await files.writeText('a/b/c/two.txt', '2');

  expect((await files.listFiles('a')).sort()).toEqual(['a/b/c/two.txt', 'a/one.txt']);
});

test('lists nothing in a missing directory', async () => {
  expect(await files.listFiles('missing')).toEqual([]);
});

test('removes the temporary file that it imports', async () => {
  const temporaryUri = new File(Paths.cache, 'print.pdf').uri;
  new File(temporaryUri).write('pdf');

  await files.importFile(temporaryUri, 'reports/id/Report.pdf');

  expect(await files.readText('reports/id/Report.pdf')).toBe('pdf');
  expect(new File(temporaryUri).exists).toBe(false);
});

test.each([
  ['copyFile', ['a/new.txt', 'a/old.txt']],
  ['moveFile', ['a/old.txt']],
] as const)('replaces the destination of %s', async (method, expectedPaths) => {
  await files.writeText('a/new.txt', 'new');
  await files.writeText('a/old.txt', 'old');

  await files[method]('a/new.txt', 'a/old.txt');

  expect(await files.readText('a/old.txt')).toBe('new');
  expect((await files.listFiles('a')).sort()).toEqual(expectedPaths);
});

test('deletes a directory with its contents', async () => {
  await files.writeText('a/b/one.txt', '1');

  await files.deleteDirectory('a');

  expect(await files.getFileSize('a/b/one.txt')).toBeNull();
});

test.each(['deleteFile', 'deleteDirectory'] as const)(
  'lets %s of nothing succeed',
  async (method) => {
    await expect(files[method]('missing')).resolves.toBeUndefined();
  },
);
