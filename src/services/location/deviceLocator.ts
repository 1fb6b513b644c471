import * as Location from 'expo-location';

import type { Locator } from './locator';

export const deviceLocator: Locator = {
  async requestAccess() {
    // Checked first, because iOS reports the permission as denied while the services are off.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const permission = await Location.requestForegroundPermissionsAsync();
    return permission.granted ? 'granted' : 'denied';
  },

  async getFix() {
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Highest,
      // Otherwise Android demands network location and fails if refused, although GPS is enough.
      mayShowUserSettingsDialog: false,
    });
    return {
      latitude: coords.latitude,
      longitude: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    };
  },
};
