import type { CodePack } from '@/domain/codePack';

import type { components } from './api.gen';

export type PackListing = components['schemas']['CodePackSummary'];

export type RegistryErrorReason =
  'unreachable' | 'timeout' | 'serverError' | 'invalidPack' | 'newerFormat';

export class RegistryError extends Error {
  constructor(
    readonly reason: RegistryErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The code pack server. Both methods reject with `RegistryError`, also on abort. */
export interface Registry {
  /** The latest version of each pack. */
  listPacks(signal: AbortSignal): Promise<PackListing[]>;
  /** Resolves only with a valid pack that has the listing's id and version. */
  downloadPack(listing: PackListing, signal: AbortSignal): Promise<CodePack>;
}
