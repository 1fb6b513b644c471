import { Banner } from '@/components/ui/Banner';
import type { PackRequest } from '@/hooks/usePackUpdates';

import { PackFailureBanner } from './PackFailureBanner';

interface PackRequestBannerProps {
  request: PackRequest;
  hasUpdates: boolean;
}

/** The outcome of the latest request. A failed download shows on its pack's card instead. */
export function PackRequestBanner({ request, hasUpdates }: PackRequestBannerProps) {
  const { listing } = request;
  if (request.status === 'failed' && !listing) return <PackFailureBanner reason={request.reason} />;
  if (request.status !== 'succeeded') return null;
  if (listing) {
    return (
      <Banner
        tone="success"
        title={`${listing.name} ${listing.version} is installed`}
        message="It now works offline in New inspection and Reference."
      />
    );
  }
  return hasUpdates ? null : <Banner tone="success" title="Your code packs are up to date" />;
}
