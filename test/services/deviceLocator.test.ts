import * as Location from 'expo-location';

import { deviceLocator } from '@/services/location/deviceLocator';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 30.19, longitude: -98.08, accuracy: 4.5 },
    timestamp: 1_800_000_000_000,
  })),
}));

const location = jest.mocked(Location);

test.each([
  ['granted', true, true],
  ['denied', true, false],
  ['servicesOff', false, false],
])('reports access as %s', async (expectedAccess, areServicesEnabled, granted) => {
  location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceLocator.requestAccess()).toBe(expectedAccess);
});

test('returns the fix with its accuracy and time', async () => {
  expect(await deviceLocator.getFix()).toEqual({
    latitude: 30.19,
    longitude: -98.08,
    accuracyM: 4.5,
    timestampMs: 1_800_000_000_000,
  });
});

test('asks for a GPS fix without demanding network location', async () => {
  await deviceLocator.getFix();

  expect(location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.Highest,
    mayShowUserSettingsDialog: false,
  });
});
