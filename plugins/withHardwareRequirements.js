const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';
/** The camera and location permissions imply these, which would hide the app from some tablets. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
  'android.hardware.location.gps',
];

/**
 * Makes the camera and GPS optional hardware, and limits the storage permission to Android 9 and
 * earlier, where expo-image-picker does not open the camera without it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withHardwareRequirements(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== STORAGE_PERMISSION),
      {
        $: {
          'android:name': STORAGE_PERMISSION,
          'android:maxSdkVersion': ANDROID_9_API_LEVEL,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return modConfig;
  });
};
