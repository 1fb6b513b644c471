export type LocationAccess = 'granted' | 'denied' | 'servicesOff';

export interface LocationFix {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  /** When the receiver took the fix, in milliseconds since the epoch. */
  timestampMs: number;
}

export interface Locator {
  /** Asks for permission when needed, so it may wait for the user. */
  requestAccess(): Promise<LocationAccess>;
  /** Has no timeout and no cancellation, and may resolve with a cached fix. */
  getFix(): Promise<LocationFix>;
}
