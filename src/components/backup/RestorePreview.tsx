import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { BackupSummary } from '@/domain/backupSummary';
import { useHasRecords } from '@/hooks/useHasRecords';

import { BackupContents } from './BackupContents';

interface RestorePreviewProps {
  summary: BackupSummary;
  onChooseFile(): void;
}

export function RestorePreview({ summary, onChooseFile }: RestorePreviewProps) {
  const hasRecords = useHasRecords();
  return (
    <>
      <BackupContents
        summary={summary}
        missingImagesMessage="Not in this file. Everything else can still be restored."
      />
      {hasRecords && (
        <ListGroup>
          <ListRow
            icon="git-merge-outline"
            title="Merge keeps your newer work"
            subtitle="Adds the backup to this device. Where both differ, the newer entry stays."
          />
          <ListRow
            icon="swap-horizontal-outline"
            title="Replace keeps only the backup"
            subtitle="Removes newer work from this device and turns cloud sync off."
          />
        </ListGroup>
      )}
      <Button variant="link" label="Choose another file" onPress={onChooseFile} />
    </>
  );
}
