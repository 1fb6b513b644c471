import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceKeyValueStore } from '@/services/keyValue/deviceKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('reads back what it stored', async () => {
  await deviceKeyValueStore.setItem('records/initial/profile', '{}');

  expect(await deviceKeyValueStore.getItem('records/initial/profile')).toBe('{}');
});

test('reads a removed key as null', async () => {
  await deviceKeyValueStore.setItem('settings', '{}');
  await deviceKeyValueStore.multiRemove(['settings']);

  expect(await deviceKeyValueStore.getItem('settings')).toBeNull();
});

it('hands AsyncStorage no value that Android could not read', async () => {
  await deviceKeyValueStore.setItem('large', 'x'.repeat(3e6));

  const lengths = AsyncStorage.setItem.mock.calls.map(([, value]) => value.length);
  expect(Math.max(...lengths)).toBeLessThan(2e6);
});
