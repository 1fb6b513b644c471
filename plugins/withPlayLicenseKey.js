const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Gives `modules/store-billing` the public key that verifies Google Play purchases. A build
 * without it runs but cannot sell the unlock, so `isRequired` stops such a store build.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ licenseKey?: string, isRequired: boolean }>}
 */
module.exports = function withPlayLicenseKey(config, { licenseKey, isRequired }) {
  return withAndroidManifest(config, (modConfig) => {
    if (licenseKey) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(
        AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
        'com.tankside.storebilling.LICENSE_KEY',
        licenseKey,
      );
    } else if (isRequired) {
      throw new Error('A production Android build needs PLAY_LICENSE_KEY. See docs/releasing.md.');
    }
    return modConfig;
  });
};
