import { Buffer } from 'node:buffer';

const URI_PREFIX = 'file:///documents/';

/** `contents` maps each relative path, and each temporary file's URI, to its bytes. */
export function createMemoryFileStore(contents = new Map<string, Buffer>()) {
  const listPaths = (directory: string) =>
    Array.from(contents.keys()).filter((path) => path.startsWith(`${directory}/`));

  function readBytes(pathOrUri: string) {
    const bytes = contents.get(pathOrUri.replace(URI_PREFIX, ''));
    if (!bytes) throw new Error(`No file at "${pathOrUri}"`);
    return bytes;
  }

  async function moveFile(source: string, path: string) {
    const bytes = readBytes(source);
    contents.delete(source.replace(URI_PREFIX, ''));
    contents.set(path, bytes);
  }

  return {
    contents,
    readBytes,
    getUri: (path: string) => URI_PREFIX + path,
    getFileSize: async (path: string) => contents.get(path)?.length ?? null,
    listFiles: async (directory: string) => listPaths(directory),
    readText: async (path: string) => readBytes(path).toString(),
    readBase64: async (path: string) => readBytes(path).toString('base64'),
    writeText: async (path: string, text: string) => void contents.set(path, Buffer.from(text)),
    writeBase64: async (path: string, base64: string) =>
      void contents.set(path, Buffer.from(base64, 'base64')),
    importFile: moveFile,
    moveFile,
    copyFile: async (source: string, path: string) => void contents.set(path, readBytes(source)),
    deleteFile: async (path: string) => void contents.delete(path),
    deleteTemporaryFile: async (uri: string) => void contents.delete(uri),
    deleteDirectory: async (directory: string) =>
      listPaths(directory).forEach((path) => contents.delete(path)),
    getFreeBytes: async () => 64e9,
  };
}
