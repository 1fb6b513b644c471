import type { CloudFiles } from './cloudFiles';

/** Once `signal` is aborted, every call rejects without reaching `cloud`. */
export function createAbortableCloudFiles(cloud: CloudFiles, signal: AbortSignal): CloudFiles {
  function guardCall<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      if (signal.aborted) throw new Error('The cloud request was not sent: `signal` is aborted');
      return call(...args);
    };
  }
  return {
    signIn: guardCall(cloud.signIn),
    isSignedIn: guardCall(cloud.isSignedIn),
    listNames: guardCall(cloud.listNames),
    createDirectory: guardCall(cloud.createDirectory),
    readText: guardCall(cloud.readText),
    writeText: guardCall(cloud.writeText),
    getFileSize: guardCall(cloud.getFileSize),
    uploadFile: guardCall(cloud.uploadFile),
    downloadFile: guardCall(cloud.downloadFile),
    deleteFile: guardCall(cloud.deleteFile),
  };
}
