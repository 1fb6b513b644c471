export type SignInResult = 'signedIn' | 'cancelled' | 'unavailable';

/**
 * The app's private directory in the user's cloud account. Every `path` is relative to it, and the
 * root is the empty string. A `localPath` is a `FileStore` path. A failure whose cause is known
 * rejects as a `SyncError`.
 */
export interface CloudFiles {
  /** May show the system's account screens, so it needs a user action. */
  signIn(): Promise<SignInResult>;
  isSignedIn(): Promise<boolean>;
  /** Includes entries that are not downloaded yet. A missing directory is empty. */
  listNames(directory: string): Promise<string[]>;
  /** The parent must exist. Succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves with null when the file is gone or not downloaded yet. */
  readText(path: string): Promise<string | null>;
  /** Atomic. The directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** Resolves with null when the file is gone or not downloaded yet. */
  getFileSize(path: string): Promise<number | null>;
  /** Not atomic: an interrupted upload can leave an empty file. The directory must exist. */
  uploadFile(path: string, localPath: string): Promise<void>;
  /** Atomic. Resolves with false when the file is gone or not downloaded yet. */
  downloadFile(path: string, localPath: string): Promise<boolean>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
}
