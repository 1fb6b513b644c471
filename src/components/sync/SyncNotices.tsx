import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/domain/text';
import type { SyncReport } from '@/stores/sync/runSync';

/** What the last sync had to leave out. */
export function SyncNotices({ report }: { report: SyncReport }) {
  const { missingImageCount, newerFormatFileCount, corruptFileCount } = report;
  return (
    <>
      {missingImageCount > 0 && (
        <Banner
          icon="image-outline"
          title={`${formatCount(missingImageCount, 'picture')} not on this device yet`}
          message="Photos and signatures can arrive after their inspection. If they do not, sync the device that has them."
        />
      )}
      {newerFormatFileCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(newerFormatFileCount, 'change')} from a newer Tankside`}
          message="Update Tankside on this device to get everything from your other device."
        />
      )}
      {corruptFileCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(corruptFileCount, 'cloud file')} could not be read`}
          message="Your records here are unharmed. If something is missing, make any edit to it on your other device to send it again."
        />
      )}
    </>
  );
}
