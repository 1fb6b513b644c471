import { subscribe, unzip, zip } from 'react-native-zip-archive';

import { deviceArchiver } from '@/services/archive/deviceArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  zip: jest.fn(),
  unzip: jest.fn(),
  subscribe: jest.fn(),
}));

const { signal } = new AbortController();
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue(subscription);
});

test('the source is an array, and paths reach the library without percent-encoding', async () => {
  await deviceArchiver.createArchive('staging/my contents', 'staging/my backup.zip', signal);
  expect(zip).toHaveBeenCalledWith(
    [expect.stringMatching(/^file:\/\/.*\/staging\/my contents$/)],
    expect.stringMatching(/^file:\/\/.*\/staging\/my backup\.zip$/),
    { compressionLevel: 1, signal },
  );
});

test('extraction reports the library’s progress', async () => {
  const onProgress = jest.fn();
  jest.mocked(unzip).mockImplementation(async () => {
    jest.mocked(subscribe).mock.calls[0][0]({ progress: 0.5, filePath: '' });
  });
  await deviceArchiver.extractArchive('backup.zip', 'contents', { signal, onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a failed extraction ends its progress subscription', async () => {
  jest.mocked(unzip).mockRejectedValue(new Error('corrupt'));
  const options = { signal, onProgress() {} };
  await expect(deviceArchiver.extractArchive('backup.zip', 'contents', options)).rejects.toThrow();
  expect(subscription.remove).toHaveBeenCalled();
});
