import type { ComponentType } from 'react';

import type { Services } from '@/services/services';

/** What differs between the dev entry on a phone and in a browser. */
export interface DevPlatform {
  services: Services;
  /** Drawn above the app. */
  Overlay?: ComponentType;
}
