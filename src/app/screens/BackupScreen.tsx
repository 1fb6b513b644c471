import { BackupOverview } from '@/components/backup/BackupOverview';
import { CreatedBackupDetails } from '@/components/backup/CreatedBackupDetails';
import { describeBackupFailure } from '@/components/backup/failureText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Header } from '@/components/ui/Header';
import { ProgressScreen } from '@/components/ui/ProgressScreen';
import { Screen } from '@/components/ui/Screen';
import { useBackup } from '@/hooks/useBackup';

export function BackupScreen() {
  const { state, progress, startBackup, cancelBackup, shareBackup, saveBackup } = useBackup();
  const header = <Header kind="pushed" title="Backup and restore" />;

  if (progress !== null) {
    return (
      <ProgressScreen
        header={header}
        icon="archive-outline"
        title="Making your backup"
        message="Keep Tankside open. Many photos can take a few minutes."
        fraction={progress}
        onCancel={cancelBackup}
      />
    );
  }

  if (state.status === 'ready') {
    return (
      // The key resets the scroll position between this state and the overview.
      <Screen
        key="ready"
        header={header}
        footer={
          <ButtonGroup>
            <Button label="Share backup" icon="share-outline" onPress={shareBackup} />
            <Button label="Save to a folder" variant="link" onPress={saveBackup} />
          </ButtonGroup>
        }
      >
        <CreatedBackupDetails backup={state.backup} />
      </Screen>
    );
  }

  return (
    <Screen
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
