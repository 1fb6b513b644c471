import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/services/files/fileStore';

/** `rootDirectory` stands for the documents directory. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);

  async function prepareDestination(relativePath: string): Promise<string> {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  async function listFiles(directory: string): Promise<string[]> {
    if (!existsSync(resolvePath(directory))) return [];
    const entries = await fs.readdir(resolvePath(directory), { withFileTypes: true });
    const nestedPaths = await Promise.all(
      entries.map((entry) => {
        const entryPath = path.posix.join(directory, entry.name);
        return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
      }),
    );
    return nestedPaths.flat();
  }

  return {
    getUri: (filePath) => pathToFileURL(resolvePath(filePath)).href,
    getFileSize: async (filePath) =>
      existsSync(resolvePath(filePath)) ? (await fs.stat(resolvePath(filePath))).size : null,
    listFiles,
    readText: (filePath) => fs.readFile(resolvePath(filePath), 'utf8'),
    readBase64: (filePath) => fs.readFile(resolvePath(filePath), 'base64'),
    writeText: async (filePath, text) => fs.writeFile(await prepareDestination(filePath), text),
    writeBase64: async (filePath, base64) =>
      fs.writeFile(await prepareDestination(filePath), base64, 'base64'),
    importFile: async (sourceUri, filePath) =>
      fs.rename(fileURLToPath(sourceUri), await prepareDestination(filePath)),
    copyFile: async (sourcePath, filePath) =>
      fs.copyFile(resolvePath(sourcePath), await prepareDestination(filePath)),
    moveFile: async (sourcePath, filePath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(filePath)),
    deleteFile: (filePath) => fs.rm(resolvePath(filePath), { force: true }),
    deleteTemporaryFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    deleteDirectory: (directory) => fs.rm(resolvePath(directory), { recursive: true, force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
