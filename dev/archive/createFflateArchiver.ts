import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry } from '@/domain/backupEntries';
import type { Archiver } from '@/services/archive/archiver';
import type { FileStore } from '@/services/files/fileStore';

const AS_LATIN1 = true;

/** Real zip files where the native module is missing. Unlike that, it holds them in memory. */
export function createFflateArchiver(files: FileStore): Archiver {
  const readBytes = async (path: string) => strToU8(atob(await files.readBase64(path)), AS_LATIN1);
  const writeBytes = (path: string, bytes: Uint8Array) =>
    files.writeBase64(path, btoa(strFromU8(bytes, AS_LATIN1)));

  return {
    async createArchive(sourceDirectory, archivePath) {
      const contents: Record<string, Uint8Array> = {};
      for (const path of await files.listFiles(sourceDirectory)) {
        contents[path.slice(sourceDirectory.length + 1)] = await readBytes(path);
      }
      await writeBytes(archivePath, zipSync(contents, { level: 1 }));
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archivePath, outputDirectory, { onProgress }) {
      const contents = Object.entries(unzipSync(await readBytes(archivePath)));
      for (const [index, [name, bytes]] of contents.entries()) {
        const path = name.replace(/\\/g, '/');
        if (!path.endsWith('/')) await writeBytes(`${outputDirectory}/${path}`, bytes);
        onProgress((index + 1) / contents.length);
      }
    },
  };
}
