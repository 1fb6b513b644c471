/**
 * The documents directory. Every `path` is relative to it. Writes create parent directories and
 * replace an existing file, and deleting what does not exist succeeds.
 */
export interface FileStore {
  /** The URI that an image view or another service opens. The file need not exist. */
  getUri(path: string): string;
  /** Resolves with null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Lists the paths of all files below `directory`, at any depth. */
  listFiles(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Moves in a temporary file that another service produced. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, path: string): Promise<void>;
  moveFile(sourcePath: string, path: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** Deletes a temporary file that another service produced. */
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
