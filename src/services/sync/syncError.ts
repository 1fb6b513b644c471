/** `unreachable` covers every failure whose cause is not known. */
export type SyncFailure = 'offline' | 'signedOut' | 'cloudFull' | 'deviceFull' | 'unreachable';

export class SyncError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, options?: ErrorOptions) {
    super(`Sync stopped with failure "${failure}"`, options);
    this.failure = failure;
  }
}

export function getSyncFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.failure : 'unreachable';
}
