const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRules(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  await fs.copyFile(
    path.join(__dirname, 'dataExtractionRules.xml'),
    path.join(directory, `${RESOURCE_NAME}.xml`),
  );
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/**
 * From Android 12, `allowBackup` no longer governs a transfer between devices. These rules do.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), referenceRules);
};
