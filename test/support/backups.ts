import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { extractBackupFile } from '@/services/backup/extractBackupFile';
import { cleanUpRestore } from '@/stores/backup/cleanUpRestore';
import { createBackup } from '@/stores/backup/createBackup';
import { restoreBackup } from '@/stores/backup/restoreBackup';
import { loadAppStores } from '@/stores/loadAppStores';

import { seedRecords } from './builders';
import { createTestServices } from './createTestServices';

export function createTaskOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress() {}, ...overrides };
}

export async function createDevice(records = {}, services = createTestServices()) {
  return { services, stores: await seedRecords(services, records) };
}

/** Loads the stores from what is stored and runs the cleanup, as a launch does. */
export async function relaunchDevice(device) {
  device.stores = await loadAppStores(device.services);
  await cleanUpRestore(device.stores, device.services);
}

/** Resolves with the zip's bytes. */
export async function backUpDevice({ services, stores }) {
  const { path } = await createBackup(stores, services, createTaskOptions());
  return services.files.readBytes(path);
}

/** Resolves with the zip of another device that holds `records`. */
export async function buildBackupZip(records = {}) {
  return backUpDevice(await createDevice(records));
}

/** Returns the URI that the document picker would give. */
export function writePickedFile(services, bytes) {
  const uri = `file:///cache/${randomUUID()}`;
  services.files.contents.set(uri, Buffer.from(bytes));
  return uri;
}

export function extractZip({ services }, bytes, options = createTaskOptions()) {
  return extractBackupFile(services, writePickedFile(services, bytes), options);
}

export async function restoreZip(device, bytes, mode, options = createTaskOptions()) {
  const source = await extractZip(device, bytes);
  const reloadStores = async () => void (device.stores = await loadAppStores(device.services));
  await restoreBackup({ ...device, source, mode, reloadStores }, options);
  await cleanUpRestore(device.stores, device.services);
}

/** `edit` changes the map from entry name to bytes in place. */
export function editZipEntries(bytes, edit) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function readBackupJson(bytes) {
  return JSON.parse(Buffer.from(unzipSync(bytes)['backup.json']).toString());
}

/** `edit` changes the parsed JSON in place. */
export function editBackupJson(bytes, edit) {
  const json = readBackupJson(bytes);
  edit(json);
  return editZipEntries(bytes, (entries) => {
    entries['backup.json'] = strToU8(JSON.stringify(json));
  });
}

export function listAddresses({ stores }) {
  return stores.index.state
    .getState()
    .summaries.map(({ address }) => address)
    .sort();
}

/** Every stored key and file, with its content. */
export function snapshotStorage({ services }) {
  return {
    values: new Map(services.keyValueStore.values),
    files: new Map(services.files.contents),
  };
}
