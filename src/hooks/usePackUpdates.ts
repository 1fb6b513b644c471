import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/contexts/appContexts';
import { listPackUpdates } from '@/domain/codePackUpdates';
import {
  RegistryError,
  type PackListing,
  type Registry,
  type RegistryErrorReason,
} from '@/services/registry/registry';

import { useCancellableTask } from './useCancellableTask';

export type PackFailureReason = RegistryErrorReason | 'storage';

/** The latest request. `listing` is null for a check, and the pack for a download. */
export type PackRequest =
  | { status: 'running'; listing: PackListing | null }
  | { status: 'succeeded'; listing: PackListing | null }
  | { status: 'failed'; listing: PackListing | null; reason: PackFailureReason };

/** Makes no request until `checkForUpdates` or `downloadPack` is called. */
export function usePackUpdates() {
  const { registry, haptics } = useServices();
  const { codePacks } = useStores();
  const installedPacks = useStore(codePacks.packs);
  const { runTask, cancelTask } = useCancellableTask();
  const [listings, setListings] = useState<PackListing[]>([]);
  const [request, setRequest] = useState<PackRequest | null>(null);

  async function runRequest(
    listing: PackListing | null,
    send: (registry: Registry, signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    if (registry === null) return;
    await runTask(
      async ({ signal }) => {
        setRequest({ status: 'running', listing });
        await send(registry, signal).finally(() => setRequest(null));
        setRequest({ status: 'succeeded', listing });
      },
      (error) => {
        const reason = error instanceof RegistryError ? error.reason : 'storage';
        setRequest({ status: 'failed', listing, reason });
      },
    );
  }

  return {
    hasRegistry: registry !== null,
    updates: listPackUpdates(listings, installedPacks),
    request,
    cancelRequest: cancelTask,
    checkForUpdates: () =>
      runRequest(null, async ({ listPacks }, signal) => {
        setListings(await listPacks(signal));
      }),
    downloadPack: (listing: PackListing) =>
      runRequest(listing, async ({ downloadPack }, signal) => {
        await codePacks.installPack(await downloadPack(listing, signal));
        haptics.playSuccess();
      }),
  };
}
