import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { deviceNetwork } from '@/services/network/deviceNetwork';
import { deviceCloudSync } from '@/services/sync/deviceCloudSync';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => {
  throw new Error('Google sign-in was loaded before sync was turned on');
});
jest.mock('react-native-cloud-storage', () => {
  throw new Error('The cloud library was loaded before sync was turned on');
});

test("names the platform's provider without loading its modules", () => {
  expect(deviceCloudSync.providerName).toBe(Platform.OS === 'ios' ? 'iCloud' : 'Google Drive');
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('the network state %j has isOnline %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await deviceNetwork.isOnline()).toBe(expected);
});
