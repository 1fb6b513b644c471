import { useState } from 'react';

import { useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import type { SharedFile } from '@/services/sharing/fileSharer';
import { createBackup, type CreatedBackup } from '@/stores/backup/createBackup';

import { useCancellableTask } from './useCancellableTask';
import { useExclusiveTask } from './useExclusiveTask';

type BackupState =
  | { status: 'idle' | 'saved' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; backup: CreatedBackup };

/** A backup counts as made only once its file has left the app. */
export function useBackup() {
  const stores = useStores();
  const services = useServices();
  const { askConfirmation, showMessage } = useDialogs();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const exportTask = useExclusiveTask();
  const [state, setState] = useState<BackupState>({ status: 'idle' });

  function startBackup(): Promise<boolean> {
    setState({ status: 'idle' });
    return runTask(
      async (options) => {
        setState({ status: 'ready', backup: await createBackup(stores, services, options) });
      },
      (error) => setState({ status: 'failed', error }),
    );
  }

  async function shareFile(file: SharedFile): Promise<boolean> {
    await services.sharer.shareFile(file);
    // The share sheet does not report whether the user chose anything.
    return askConfirmation({
      title: 'Is the backup saved?',
      message: 'It is safe once a copy is off this device, such as in a cloud drive.',
      confirmLabel: 'Yes, it is saved',
      cancelLabel: 'Not yet',
    });
  }

  async function saveFile(file: SharedFile): Promise<boolean> {
    return (await services.sharer.saveFile(file)) === 'saved';
  }

  async function exportBackup(sendFile: (file: SharedFile) => Promise<boolean>): Promise<void> {
    if (state.status !== 'ready') return;
    const { path, fileName, summary } = state.backup;
    const uri = services.files.getUri(path);
    const isSaved = await sendFile({ uri, fileName, mimeType: 'application/zip' }).catch(() =>
      showMessage({
        title: 'Could not save the backup',
        message: 'The file is still ready. Try again, or choose another place.',
        tone: 'danger',
      }),
    );
    if (!isSaved) return;
    stores.settings.setValue({ ...stores.settings.getState(), lastBackupAt: summary.createdAt });
    services.haptics.playSuccess();
    setState({ status: 'saved' });
  }

  return {
    state,
    progress,
    startBackup,
    cancelBackup: cancelTask,
    shareBackup: () => exportTask.runTask(() => exportBackup(shareFile)),
    saveBackup: () => exportTask.runTask(() => exportBackup(saveFile)),
  };
}
