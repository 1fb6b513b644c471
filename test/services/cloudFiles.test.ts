import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { NativeModules, Platform } from 'react-native';

import { deviceFileStore as files } from '@/services/files/deviceFileStore';

import { createSimulatedDrive } from './support/simulatedDrive';
import { createSimulatedICloud } from './support/simulatedICloud';

jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The library's own JavaScript runs here. It looks its native modules up when it is first loaded.
NativeModules.CloudStorageCloudKit = {};
NativeModules.CloudStorageLocalFileSystem = {};
const { createDriveFiles } = jest.requireActual('@/services/cloud/driveFiles');
const { createICloudFiles } = jest.requireActual('@/services/cloud/iCloudFiles');

const DRIVE_USER = { scopes: ['https://www.googleapis.com/auth/drive.appdata'] };
const LOCAL_PATH = 'inspections/first/photo.jpg';

let cloud;
let drive;
let iCloud;

async function connectDrive() {
  drive = createSimulatedDrive();
  Object.assign(NativeModules.CloudStorageLocalFileSystem, drive.nativeModule);
  global.fetch = drive.fetch;
  let cachedToken = drive.validToken;
  Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signOut: jest.fn(async () => null),
    signIn: jest.fn(async () => ({ type: 'success', data: DRIVE_USER })),
    signInSilently: jest.fn(async () => ({ type: 'success', data: DRIVE_USER })),
    getTokens: jest.fn(async () => ({ accessToken: (cachedToken ??= drive.validToken) })),
    clearCachedAccessToken: jest.fn(async () => (cachedToken = null)),
  });
  cloud = createDriveFiles();
  await cloud.isSignedIn();
}

function connectICloud() {
  jest.replaceProperty(Platform, 'OS', 'ios');
  iCloud = createSimulatedICloud();
  Object.assign(NativeModules.CloudStorageCloudKit, iCloud.nativeModule);
  cloud = createICloudFiles();
}

beforeEach(async () => {
  // The library never clears the timer of a Drive request.
  jest.useFakeTimers();
  await files.writeText(LOCAL_PATH, 'image bytes');
});

describe.each([
  ['Google Drive', connectDrive],
  ['iCloud', connectICloud],
])('CloudFiles on %s', (_name, connect) => {
  beforeEach(connect);

  test('reads back the text that it wrote', async () => {
    await cloud.writeText('record.json', '{"client":"Peña"}');
    expect(await cloud.readText('record.json')).toBe('{"client":"Peña"}');
  });

  test('reads a missing file as null', async () => {
    expect(await cloud.readText('missing.json')).toBeNull();
  });

  test('lists a missing directory as empty', async () => {
    expect(await cloud.listNames('missing/child')).toEqual([]);
  });

  test('lists more names than one page holds', async () => {
    for (let index = 0; index < 120; index += 1) await cloud.writeText(`${index}.json`, '{}');
    expect(await cloud.listNames('')).toHaveLength(120);
  });

  test('accepts creating a directory twice', async () => {
    await cloud.createDirectory('images');
    await cloud.createDirectory('images');
    expect(await cloud.listNames('')).toEqual(['images']);
  });

  test('accepts deleting a file twice', async () => {
    await cloud.writeText('record.json', '{}');
    await cloud.deleteFile('record.json');
    await cloud.deleteFile('record.json');
    expect(await cloud.listNames('')).toEqual([]);
  });

  test('downloads the file that it uploaded', async () => {
    await cloud.createDirectory('images');
    await cloud.uploadFile('images/photo.jpg', LOCAL_PATH);
    await files.deleteDirectory('inspections');
    expect(await cloud.downloadFile('images/photo.jpg', LOCAL_PATH)).toBe(true);
    expect(await files.readText(LOCAL_PATH)).toBe('image bytes');
  });

  test('reports a missing file as not downloaded', async () => {
    expect(await cloud.downloadFile('missing.jpg', LOCAL_PATH)).toBe(false);
  });

  test("reports an empty file's size as the number 0", async () => {
    await cloud.writeText('empty.jpg', '');
    expect(await cloud.getFileSize('empty.jpg')).toBe(0);
  });
});

describe('Google Drive', () => {
  beforeEach(connectDrive);

  test('asks only for the app data scope', () => {
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ scopes: DRIVE_USER.scopes });
  });

  test.each([
    ['signedIn', { type: 'success', data: DRIVE_USER }],
    ['cancelled', { type: 'cancelled', data: null }],
    ['unavailable', { type: 'success', data: { scopes: [] } }],
  ])('signs in with the result %s', async (expected, response) => {
    GoogleSignin.signIn.mockResolvedValue(response);
    expect(await cloud.signIn()).toBe(expected);
  });

  test('is signed out without a saved account', async () => {
    GoogleSignin.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });
    expect(await cloud.isSignedIn()).toBe(false);
  });

  test.each([
    ['a listing', () => cloud.listNames('')],
    ['a path lookup', () => cloud.readText('record.json')],
  ])('refreshes an expired token during %s', async (_name, sendRequest) => {
    drive.validToken = 'token-2';
    await sendRequest();
    expect(GoogleSignin.clearCachedAccessToken.mock.calls).toEqual([['token-1']]);
  });

  test('refreshes a token that expires before the native upload', async () => {
    const { uploadFile } = drive.nativeModule;
    NativeModules.CloudStorageLocalFileSystem.uploadFile = (...args) => {
      drive.validToken = 'token-2';
      return uploadFile(...args);
    };
    await cloud.uploadFile('photo.jpg', LOCAL_PATH);
    expect(Array.from(drive.files.values())).toMatchObject([{ content: 'image bytes' }]);
  });

  test('refreshes once for concurrent requests', async () => {
    drive.validToken = 'token-2';
    await Promise.all(['a', 'b', 'c'].map((name) => cloud.readText(name)));
    expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledTimes(1);
  });

  test('fails as signed out when the refreshed token is rejected too', async () => {
    drive.validToken = 'token-2';
    GoogleSignin.getTokens.mockResolvedValue({ accessToken: 'revoked' });
    await expect(cloud.listNames('')).rejects.toMatchObject({ failure: 'signedOut' });
  });

  test.each([
    ['a record', () => cloud.writeText('record.json', '{}')],
    ['a photo', () => cloud.uploadFile('photo.jpg', LOCAL_PATH)],
  ])('fails as full when %s exceeds the quota', async (_name, write) => {
    drive.isFull = true;
    await expect(write()).rejects.toMatchObject({ failure: 'cloudFull' });
  });

  test('does not mistake a network failure for a missing file', async () => {
    global.fetch = () => Promise.reject(new TypeError('Network request failed'));
    await expect(cloud.readText('record.json')).rejects.toThrow();
  });
});

describe('iCloud', () => {
  beforeEach(async () => {
    connectICloud();
    await cloud.writeText('file', 'content');
    iCloud.evictFile('file');
  });

  test.each(['hasAccount', 'hasContainer'])('is signed out when %s is false', async (name) => {
    iCloud[name] = false;
    expect(await cloud.isSignedIn()).toBe(false);
  });

  test("lists a placeholder under its file's name", async () => {
    expect(await cloud.listNames('')).toEqual(['file']);
  });

  test('reads a placeholder as null, and its text once downloaded', async () => {
    expect(await cloud.readText('file')).toBeNull();
    iCloud.finishDownloads();
    expect(await cloud.readText('file')).toBe('content');
  });

  test("starts the download of an image's placeholder", async () => {
    expect(await cloud.downloadFile('file', LOCAL_PATH)).toBe(false);
    expect(iCloud.requestedPaths).toEqual(['file']);
  });

  test('deletes a placeholder', async () => {
    await cloud.deleteFile('file');
    expect(await cloud.listNames('')).toEqual([]);
  });
});
