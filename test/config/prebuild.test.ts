import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/icons', 'plugins', 'modules'];
const PREBUILD_TIMEOUT_MS = 600_000;
const LICENSE_KEY = 'MIIBIjAN+test/key==';
const GOOGLE_SIGN_IN = '@react-native-google-signin/google-signin';

let projectDirectory: string;

function runCommand(command: string, ...args: string[]): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', command), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      PLAY_LICENSE_KEY: LICENSE_KEY,
    },
  });
}

const getPath = (relativePath: string) => path.join(projectDirectory, relativePath);
const readText = (relativePath: string) => readFileSync(getPath(relativePath), 'utf8');
const readPlist = (fileName: string) => plist.parse(readText(`ios/Tankside/${fileName}`));
const readManifest = (sourceDirectory = getPath('android/app')) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'src/main/AndroidManifest.xml'),
  );
const readApplication = async () =>
  AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

function runAutolinking(command: 'resolve' | 'react-native-config', platform: string) {
  return JSON.parse(
    runCommand('expo-modules-autolinking', command, '--platform', platform, '--json'),
  );
}

/** Gradle merges the manifest of every linked library into the app's. */
async function listMergedPermissions(): Promise<string[]> {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    (linkedModule) => linkedModule.projects ?? [],
  );
  const reactNativeProjects = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map((dependency) => dependency.platforms.android);
  const libraryDirectories = [...expoProjects, ...reactNativeProjects]
    .map((project) => project.sourceDir)
    .filter((directory) => existsSync(path.join(directory, 'src/main/AndroidManifest.xml')));

  const manifests = await Promise.all(
    [getPath('android/app'), ...libraryDirectories].map((directory) => readManifest(directory)),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  entries
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .forEach(({ $ }) => names.delete($['android:name']));
  return [...names].sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'tankside-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), getPath(input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), getPath('node_modules'));
  runCommand('expo', 'prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  test('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  test('limits the storage permission to Android 9 and earlier', async () => {
    const entries = (await readManifest()).manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );

    expect(entries.map(({ $ }) => $['android:maxSdkVersion'])).toEqual(['28']);
  });

  test('installs on a tablet without a rear camera', async () => {
    expect((await readManifest()).manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('turns the cloud backup off', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test('transfers records and photos together to a new phone', async () => {
    const resourceName = (await readApplication()).$['android:dataExtractionRules'].slice(1);
    const rules = await XML.parseXMLAsync(readText(`android/app/src/main/res/${resourceName}.xml`));

    const [transfer] = rules['data-extraction-rules']['device-transfer'];
    expect(transfer.include.map(({ $ }) => $.domain)).toEqual(['database', 'file']);
  });

  test('raises the size limit of the AsyncStorage database', () => {
    expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
  });

  test('carries the Play license key from the environment', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'com.tankside.storebilling.LICENSE_KEY', 'android:value': LICENSE_KEY },
    });
  });

  test('has an adaptive icon with a monochrome layer', () => {
    expect(readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  test('links the billing module', () => {
    expect(JSON.stringify(runAutolinking('resolve', 'android'))).toContain(
      'com.tankside.storebilling.StoreBillingModule',
    );
  });

  test('links Google sign-in', () => {
    const { dependencies } = runAutolinking('react-native-config', 'android');

    expect(Object.keys(dependencies)).toContain(GOOGLE_SIGN_IN);
  });
});

describe('the iOS project', () => {
  const listPurposeEntries = () =>
    Object.entries(readPlist('Info.plist')).filter(([key]) => key.endsWith('UsageDescription'));

  test('has only the purpose strings that the app or App Store Connect needs', () => {
    expect(
      listPurposeEntries()
        .map(([key]) => key)
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no library default among its purpose strings', () => {
    expect(listPurposeEntries().filter(([, text]) => !text.startsWith('Tankside '))).toEqual([]);
  });

  test('includes the records in the device backup', () => {
    expect(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('follows the system appearance', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });

  test('supports every orientation on an iPad', () => {
    expect(readPlist('Info.plist')['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('is entitled to its iCloud container', () => {
    expect(readPlist('Tankside.entitlements')).toMatchObject({
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.com.tankside.app'],
    });
  });

  test('declares no tracking and no collected data in its privacy manifest', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('links the billing module', () => {
    expect(JSON.stringify(runAutolinking('resolve', 'apple'))).toContain('"StoreBillingModule"');
  });

  test('does not link Google sign-in', () => {
    const linked = [
      runAutolinking('resolve', 'apple'),
      runAutolinking('react-native-config', 'ios'),
    ];

    expect(JSON.stringify(linked)).not.toContain(GOOGLE_SIGN_IN);
  });
});
