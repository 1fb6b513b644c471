import { Button } from '@/components/ui/Button';
import { hasNewerPackFormat } from '@/domain/codePackUpdates';
import { useLatestPacks } from '@/hooks/useCodePacks';
import type { PackRequest } from '@/hooks/usePackUpdates';
import type { PackListing } from '@/services/registry/registry';

import { PackCard } from './PackCard';
import { PackFailureBanner } from './PackFailureBanner';

interface AvailablePackCardProps {
  listing: PackListing;
  /** The screen's latest request, which may be for another pack. */
  request: PackRequest | null;
  onDownload(): void;
}

export function AvailablePackCard({ listing, request, onDownload }: AvailablePackCardProps) {
  const installedPack = useLatestPacks().find(({ id }) => id === listing.id);
  const ownRequest = request?.listing === listing ? request : null;
  const isDownloading = ownRequest?.status === 'running';
  const label = isDownloading ? 'Downloading' : 'Download';
  const origin = installedPack ? `You have ${installedPack.version}` : 'New';
  return (
    <PackCard isAccented pack={listing} versionText={`Version ${listing.version} · ${origin}`}>
      {ownRequest?.status === 'failed' && <PackFailureBanner reason={ownRequest.reason} />}
      {hasNewerPackFormat(listing) ? (
        <PackFailureBanner reason="newerFormat" />
      ) : (
        <Button
          label={label}
          accessibilityLabel={`${label} ${listing.name}`}
          icon="download-outline"
          isBusy={isDownloading}
          isDisabled={request?.status === 'running' && !isDownloading}
          onPress={onDownload}
        />
      )}
    </PackCard>
  );
}
