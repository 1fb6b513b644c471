interface DevSettingDefinition {
  label: string;
  /** The first option is the default. */
  options: readonly [string, ...string[]];
  isBrowserOnly?: boolean;
  /** The value is read once, at launch, so a change in the panel restarts the app. */
  isReadAtLaunch?: boolean;
}

/** Each entry is a row of the dev panel, a URL parameter and an option of Playwright's `openApp`. */
export const DEV_SETTING_DEFINITIONS = {
  sampleData: {
    label: 'Replace all data with',
    options: ['keep', 'empty', 'profile', 'count5', 'count200', 'count2000'],
    isReadAtLaunch: true,
  },
  camera: { label: 'Camera', options: ['works', 'denied', 'cancelled', 'slow', 'fails'] },
  photoLibrary: { label: 'Photo library', options: ['works', 'cancelled', 'fails'] },
  photoSource: { label: 'Photo source', options: ['sample', 'fileChooser'], isBrowserOnly: true },
  location: {
    label: 'Location',
    options: ['works', 'denied', 'servicesOff', 'poorAccuracy', 'slow', 'noFix'],
  },
  disk: { label: 'Disk', options: ['works', 'full'] },
  reading: {
    label: 'Reading stored data',
    options: [
      'works',
      'hangs',
      'fails',
      'corruptInspections',
      'corruptProfile',
      'missingPhotos',
      'damagedPhotos',
    ],
  },
  datePicker: { label: 'Date picker', options: ['works', 'crashes'] },
  printer: { label: 'PDF printing', options: ['works', 'slow', 'hangs', 'fails'] },
  mail: { label: 'Mail', options: ['works', 'unknownOutcome', 'noAccount', 'fails'] },
  zip: { label: 'Backup zip', options: ['works', 'slow', 'hangs', 'fails'] },
  sharing: { label: 'Share and save', options: ['works', 'cancelled', 'fails'] },
  store: {
    label: 'App store',
    options: ['works', 'cancelled', 'pending', 'refused', 'slow', 'hangs', 'unreachable'],
  },
  storePurchase: {
    label: 'Purchase in the store account',
    options: ['none', 'pending', 'purchased', 'revoked'],
  },
  sampleUnlock: { label: 'Sample inspections come', options: ['unlocked', 'locked'] },
  network: { label: 'Network, for sync', options: ['online', 'offline'] },
  cloud: {
    label: 'Cloud',
    options: [
      'works',
      'signedOut',
      'signInCancelled',
      'full',
      'slow',
      'hangs',
      'fails',
      'photosDelayed',
      'unreadableFiles',
    ],
  },
  textScale: {
    label: 'Text size',
    options: ['1', '1.3', '1.5', '2'],
    isBrowserOnly: true,
    isReadAtLaunch: true,
  },
  safeArea: {
    label: 'Safe area',
    options: ['none', 'notch'],
    isBrowserOnly: true,
    isReadAtLaunch: true,
  },
  panelHandle: { label: 'Panel handle', options: ['visible', 'hidden'], isBrowserOnly: true },
} as const satisfies Record<string, DevSettingDefinition>;

export type DevSettingName = keyof typeof DEV_SETTING_DEFINITIONS;
export type DevSettings = {
  [Name in DevSettingName]: (typeof DEV_SETTING_DEFINITIONS)[Name]['options'][number];
};

export function listDevSettingDefinitions(): (DevSettingDefinition & { name: string })[] {
  return Object.entries(DEV_SETTING_DEFINITIONS).map(([name, definition]) => ({
    name,
    ...definition,
  }));
}
