import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createFflateArchiver } from '../../dev/archive/createFflateArchiver';
import { createFakeBilling } from './fakeBilling';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createSimulatedCloudSync, createTestNetwork } from './simulatedCloud';

/** In-memory services that succeed. A test changes an outcome with `mockResolvedValue`. */
export function createTestServices() {
  const files = createMemoryFileStore();
  const network = createTestNetwork();

  function writeTemporaryFile(bytes: Buffer) {
    const uri = `file:///cache/${randomUUID()}`;
    files.contents.set(uri, bytes);
    return uri;
  }
  const createPhotoFile = () => writeTemporaryFile(Buffer.from(`photo ${randomUUID()}`));

  return {
    keyValueStore: createMemoryKeyValueStore(),
    files,
    images: {
      resizeImage: jest.fn(async (uri) => ({
        uri: writeTemporaryFile(files.readBytes(uri)),
        width: 1600,
        height: 1200,
      })),
      encodeImage: jest.fn(async (uri) => files.readBytes(uri).toString('base64')),
    },
    camera: {
      takePhoto: jest.fn(async () => ({ status: 'captured', uri: createPhotoFile() })),
      pickPhotos: jest.fn(async () => [createPhotoFile()]),
      getPendingPhotos: jest.fn(async () => []),
    },
    printer: { printToPdf: jest.fn(async (html) => writeTemporaryFile(Buffer.from(html))) },
    mailer: { composeMail: jest.fn(async () => 'sent') },
    sharer: { shareFile: jest.fn(async () => {}), saveFile: jest.fn(async () => 'saved') },
    location: {
      requestAccess: jest.fn(async () => 'granted'),
      getFix: jest.fn(async () => ({
        latitude: 30.1902,
        longitude: -98.0867,
        accuracyM: 4,
        timestampMs: Date.now(),
      })),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    billing: createFakeBilling(),
    cloudSync: createSimulatedCloudSync({ files, network }),
    network,
    archiver: createFflateArchiver(files),
    documents: { pickDocument: jest.fn(async () => null) },
    registry: null,
    createId: () => randomUUID(),
    openSystemSettings: jest.fn(async () => {}),
  };
}
