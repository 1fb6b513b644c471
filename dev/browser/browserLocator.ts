import type { Locator } from '@/services/location/locator';

/** Dripping Springs, Texas. */
const SAMPLE_POSITION = { latitude: 30.190207, longitude: -98.086678, accuracyM: 4 };

export const browserLocator: Locator = {
  requestAccess: async () => 'granted',
  getFix: async () => ({ ...SAMPLE_POSITION, timestampMs: Date.now() }),
};
