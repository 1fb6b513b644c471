import { usePreventRemove } from '@react-navigation/native';

import { describeRestoreFailure } from '@/components/backup/failureText';
import { RestoreActions } from '@/components/backup/RestoreActions';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ProgressScreen } from '@/components/ui/ProgressScreen';
import { Screen } from '@/components/ui/Screen';
import { useDialogs } from '@/contexts/dialogContext';
import { formatCount } from '@/domain/text';
import { useHasRecords } from '@/hooks/useHasRecords';
import { useRestore } from '@/hooks/useRestore';
import type { ExtractedBackup } from '@/services/backup/extractBackupFile';
import type { RestoreMode } from '@/stores/backup/writeRecordSet';

import type { ScreenProps } from '../navigation/routes';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { state, progress, chooseFile, startRestore, cancelTask } = useRestore();
  const { showMessage } = useDialogs();
  const hasRecords = useHasRecords();
  const isRestoring = state.status === 'restoring';
  const header = <Header kind="pushed" title="Restore" />;

  // An edit made on another screen during the restore would miss the new record set.
  usePreventRemove(isRestoring, cancelTask);

  async function restoreAndShowList(source: ExtractedBackup, mode: RestoreMode): Promise<void> {
    if (!(await startRestore(source, mode))) return;
    const count = formatCount(source.backup.inspections.length, 'inspection');
    const syncNote =
      mode === 'replace' && hasRecords ? ' Cloud sync is off. You can turn it on in Settings.' : '';
    await showMessage({
      title: 'Backup restored',
      message: `${count} restored.${syncNote}`,
      tone: 'success',
    });
    navigation.reset({ routes: [{ name: 'Main' }] });
  }

  if (state.status === 'restored') return <Screen header={header}>{null}</Screen>;

  if (progress !== null) {
    return (
      <ProgressScreen
        header={header}
        icon={isRestoring ? 'refresh-outline' : 'search-outline'}
        title={isRestoring ? 'Restoring' : 'Checking the backup'}
        message="Keep Tankside open. If this is interrupted, your records stay as they were."
        fraction={progress}
        onCancel={cancelTask}
      />
    );
  }

  if (state.status === 'checked') {
    const { source } = state;
    return (
      <Screen
        header={header}
        footer={
          <RestoreActions
            backup={source.backup}
            onRestore={(mode) => restoreAndShowList(source, mode)}
          />
        }
      >
        <RestorePreview summary={source.summary} onChooseFile={chooseFile} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Choose backup file" icon="folder-open-outline" onPress={chooseFile} />}
    >
      {state.status === 'failed' ? (
        <EmptyState icon="alert-circle-outline" {...describeRestoreFailure(state.error)} />
      ) : (
        <EmptyState
          icon="archive-outline"
          title="Bring your records back"
          message="Choose a file whose name starts with “Tankside-backup”. You will see what it holds before anything changes."
        />
      )}
    </Screen>
  );
}
