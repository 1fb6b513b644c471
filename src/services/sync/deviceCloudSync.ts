import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { deviceNetwork } from '../network/deviceNetwork';
import { createCloudSync } from './createCloudSync';

const isIos = Platform.OS === 'ios';

export const deviceCloudSync = createCloudSync({
  providerName: isIos ? 'iCloud' : 'Google Drive',
  // Imported on first use: Google sign-in throws on iOS, and neither module loads while sync is off.
  loadCloudFiles: async () =>
    isIos
      ? (await import('../cloud/iCloudFiles')).createICloudFiles()
      : (await import('../cloud/driveFiles')).createDriveFiles(),
  network: deviceNetwork,
  createId: randomUUID,
});
