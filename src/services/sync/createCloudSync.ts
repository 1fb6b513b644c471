import { createAbortableCloudFiles } from '../cloud/abortableCloudFiles';
import type { CloudFiles } from '../cloud/cloudFiles';
import type { Network } from '../network/network';
import { createCloudImages } from './cloudImages';
import { createCloudRecords } from './cloudRecords';
import { shortenUuid } from './shortenUuid';
import type { CloudSync } from './syncStore';

interface Dependencies extends Pick<CloudSync, 'providerName'> {
  /** Not called until sync is turned on. */
  loadCloudFiles(): Promise<CloudFiles>;
  network: Network;
  createId(): string;
}

/** Sync over any cloud file API. docs/sync.md describes the files. */
export function createCloudSync({
  providerName,
  loadCloudFiles,
  network,
  createId,
}: Dependencies): CloudSync {
  let cloudFiles: CloudFiles | undefined;
  const getCloudFiles = async () => (cloudFiles ??= await loadCloudFiles());
  const createUniqueId = () => shortenUuid(createId());

  return {
    providerName,
    signIn: async () => (await getCloudFiles()).signIn(),

    async openStore(deviceId, signal) {
      const cloud = createAbortableCloudFiles(await getCloudFiles(), signal);
      let rootNames: string[] | undefined;
      const listRootNames = async () => (rootNames = await cloud.listNames(''));
      const getRootNames = async () => rootNames ?? listRootNames();
      return {
        ...createCloudRecords({ cloud, deviceId, createUniqueId, listRootNames }),
        ...createCloudImages({ cloud, deviceId, getRootNames }),
        async getStatus() {
          if (!(await network.isOnline())) return 'offline';
          return (await cloud.isSignedIn()) ? 'ready' : 'signedOut';
        },
      };
    },
  };
}
