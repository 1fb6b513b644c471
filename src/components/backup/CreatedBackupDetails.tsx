import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount, formatFileSize } from '@/domain/text';
import type { CreatedBackup } from '@/stores/backup/createBackup';

import { BackupContents } from './BackupContents';

export function CreatedBackupDetails({ backup }: { backup: CreatedBackup }) {
  const { summary, unreadableCount, byteCount, fileName } = backup;
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'inspection')} left out`}
          message="Could not be opened on this device. Keep your older backups."
        />
      )}
      <BackupContents
        summary={summary}
        missingImagesMessage="Not found on this device, so not in this backup. Keep your older backups."
      >
        <Banner
          icon="shield-outline"
          title="Now save it somewhere else"
          message="Use a cloud drive or a computer you trust. The file has no password, and holds your clients’ details."
        />
      </BackupContents>
      <ListGroup>
        <ListRow icon="archive-outline" title={formatFileSize(byteCount)} subtitle={fileName} />
      </ListGroup>
    </>
  );
}
