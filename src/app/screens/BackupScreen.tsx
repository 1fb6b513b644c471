import { BackupOverview } from '@/components/backup/BackupOverview';
import { CreatedBackupDetails } from '@/components/backup/CreatedBackupDetails';
import { describeBackupFailure } from '@/components/backup/failureText';
import { TaskProgress } from '@/components/backup/TaskProgress';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useBackup } from '@/hooks/useBackup';

export function BackupScreen() {
  const { state, progress, startBackup, cancelBackup, shareBackup, saveBackup } = useBackup();
  const header = <Header kind="pushed" title="Backup and restore" />;

  if (progress !== null) {
    return (
      <Screen
        key="progress"
        header={header}
        footer={<Button label="Cancel" variant="secondary" onPress={cancelBackup} />}
      >
        <TaskProgress
          icon="archive-outline"
          title="Making your backup"
          message="Keep Tankside open. Many photos can take a few minutes."
          fraction={progress}
        />
      </Screen>
    );
  }

  if (state.status === 'ready') {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label="Share backup" icon="share-outline" onPress={shareBackup} />
            <Button label="Save to a folder" variant="link" onPress={saveBackup} />
          </>
        }
      >
        <CreatedBackupDetails backup={state.backup} />
      </Screen>
    );
  }

  return (
    <Screen
      key="overview"
      header={header}
      footer={<Button label="Back up now" icon="archive-outline" onPress={startBackup} />}
    >
      {state.status === 'saved' && <Banner tone="success" title="Backup saved" />}
      {state.status === 'failed' && (
        <Banner tone="danger" {...describeBackupFailure(state.error)} />
      )}
      <BackupOverview />
    </Screen>
  );
}
