import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'com.tankside.app';
const NAVY = '#11224e';

/** The "required reason" APIs that the linked libraries call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Tankside',
  slug: 'tankside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: NAVY,
  icon: './assets/icons/icon.png',
  experiments: { reactCompiler: true },

  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The device backup already holds the photos, which are useless without their records.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  // Google sign-in has no entry: its plugin configures iOS and Firebase, and the app uses neither.
  // `expo.autolinking` in package.json keeps it out of the iOS build.
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tankside uses the camera to add photos of the system to your report.',
        photosPermission: 'Tankside adds the photos and logo that you choose to your report.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tankside reads your location when you tap Capture GPS, to print the site’s coordinates on your report.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. expo-location links CoreMotion, so App Store Connect rejects a build
        // without this text (ITMS-90683).
        motionUsagePermission: 'Tankside does not read your motion or fitness activity.',
      },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: '#9a4508', dark: '#ffb27a' } } } },
    ],
    'react-native-cloud-storage',
    // A restore holds two record sets at once.
    ['./plugins/withAsyncStorageSize', { sizeMb: 1024 }],
    './plugins/withDataExtractionRules',
    './plugins/withHardwareRequirements',
    [
      './plugins/withPlayLicenseKey',
      {
        licenseKey: process.env.PLAY_LICENSE_KEY,
        isRequired: process.env.EAS_BUILD_PROFILE === 'production',
      },
    ],
  ],
};

export default config;
