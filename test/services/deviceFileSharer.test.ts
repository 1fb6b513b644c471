import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharer } from '@/services/sharing/deviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
const pickedDirectory = new Directory(Paths.document, 'picked');
const report = new File(Paths.document, 'Report.pdf');
const sharedFile = {
  uri: report.uri,
  fileName: 'Report.pdf',
  mimeType: 'application/pdf',
} as const;

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  report.write('new report');
  pickedDirectory.create();
  pickDirectory.mockResolvedValue(pickedDirectory);
});

afterEach(() => pickedDirectory.delete());

test('shares a file that already has its name without copying it', async () => {
  await deviceFileSharer.shareFile(sharedFile);

  expect(shareAsync).toHaveBeenCalledWith(
    report.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('shares a copy under the requested name', async () => {
  await deviceFileSharer.shareFile({ ...sharedFile, fileName: 'Peña #4.pdf' });

  const copy = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect([copy.name, await copy.text()]).toEqual(['Peña #4.pdf', 'new report']);
});

test('saves into the directory that the user picks', async () => {
  expect(await deviceFileSharer.saveFile(sharedFile)).toBe('saved');
  expect(await new File(pickedDirectory, 'Report.pdf').text()).toBe('new report');
});

test('numbers the name instead of replacing an earlier file', async () => {
  new File(pickedDirectory, 'Report.pdf').write('first report');
  new File(pickedDirectory, 'Report (2).pdf').write('second report');

  await deviceFileSharer.saveFile(sharedFile);

  expect(await new File(pickedDirectory, 'Report.pdf').text()).toBe('first report');
  expect(await new File(pickedDirectory, 'Report (3).pdf').text()).toBe('new report');
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'reports the rejection %s as cancelled',
  async (code) => {
    pickDirectory.mockRejectedValue({ code });

    expect(await deviceFileSharer.saveFile(sharedFile)).toBe('cancelled');
  },
);

test('rejects when the picker fails', async () => {
  pickDirectory.mockRejectedValue(new Error('No view controller'));

  await expect(deviceFileSharer.saveFile(sharedFile)).rejects.toThrow('No view controller');
});
