import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import type { Backup } from '@/domain/backup';
import { formatCount } from '@/domain/text';
import { useHasRecords } from '@/hooks/useHasRecords';
import type { RestoreMode } from '@/stores/backup/writeRecordSet';

interface RestoreActionsProps {
  backup: Backup;
  onRestore(mode: RestoreMode): void;
}

export function RestoreActions({ backup, onRestore }: RestoreActionsProps) {
  const { index } = useStores();
  const { askConfirmation } = useDialogs();
  const hasRecords = useHasRecords();

  async function confirmReplace(): Promise<void> {
    const backupIds = new Set(backup.inspections.map(({ id }) => id));
    const lostCount = index.state
      .getState()
      .summaries.filter(({ id }) => !backupIds.has(id)).length;
    const loss =
      lostCount > 0
        ? `This removes ${formatCount(lostCount, 'inspection')} that the backup does not have, and every other change made since.`
        : 'This undoes every change made since the backup.';
    const isConfirmed = await askConfirmation({
      title: 'Replace everything on this device?',
      message: `${loss} Cloud sync turns off, and nothing is deleted from the cloud.`,
      tone: 'danger',
      confirmLabel: 'Replace everything',
    });
    if (isConfirmed) onRestore('replace');
  }

  if (!hasRecords) return <Button label="Restore" onPress={() => onRestore('replace')} />;
  return (
    <ButtonGroup>
      <Button label="Merge" icon="git-merge-outline" onPress={() => onRestore('merge')} />
      <Button label="Replace" variant="dangerLink" onPress={confirmReplace} />
    </ButtonGroup>
  );
}
