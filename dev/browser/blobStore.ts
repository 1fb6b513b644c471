import { createStore, del, entries, set } from 'idb-keyval';

const database = createStore('tankside-files', 'files');

/** Mirrors the database, because `getBlobUri` is synchronous. */
const filesByPath = new Map<string, { blob: Blob; objectUrl: string }>();

function registerBlob(path: string, blob: Blob): void {
  filesByPath.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
}

export async function loadBlobs(): Promise<void> {
  for (const [path, blob] of await entries<string, Blob>(database)) registerBlob(path, blob);
}

/** The fragment holds the path, so the URI also identifies a file that does not exist yet. */
export function getBlobUri(path: string): string {
  return `${filesByPath.get(path)?.objectUrl ?? 'about:blank'}#${encodeURIComponent(path)}`;
}

/** Returns an empty string for a temporary file, which is a plain object URL. */
export function getPathFromUri(uri: string): string {
  return decodeURIComponent(uri.split('#')[1] ?? '');
}

export function findBlob(path: string): Blob | undefined {
  return filesByPath.get(path)?.blob;
}

export function getBlob(path: string): Blob {
  const blob = findBlob(path);
  if (!blob) throw new Error(`ENOENT: no file at path "${path}".`);
  return blob;
}

/** Takes the URI of a stored file or of a temporary one. */
export async function readUri(uri: string): Promise<Blob> {
  const path = getPathFromUri(uri);
  return path ? getBlob(path) : (await fetch(uri)).blob();
}

export function listBlobPaths(directory: string): string[] {
  return [...filesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, database);
  registerBlob(path, blob);
}

export async function deleteBlob(path: string): Promise<void> {
  await del(path, database);
  filesByPath.delete(path);
}
