import { useEffect, useEffectEvent, useState } from 'react';

import { useReloadStores, useServices, useStores } from '@/contexts/appContexts';
import { extractBackupFile, type ExtractedBackup } from '@/services/backup/extractBackupFile';
import { RESTORE_STAGING_DIRECTORY } from '@/services/backup/staging';
import { restoreBackup } from '@/stores/backup/restoreBackup';
import { runExclusively } from '@/stores/backup/runExclusively';
import type { RestoreMode } from '@/stores/backup/writeRecordSet';

import { useCancellableTask } from './useCancellableTask';

type RestoreState =
  | { status: 'idle' | 'restoring' | 'restored' }
  | { status: 'failed'; error: unknown }
  | { status: 'checked'; source: ExtractedBackup };

export function useRestore() {
  const stores = useStores();
  const services = useServices();
  const reloadStores = useReloadStores();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  const showFailure = (error: unknown) => setState({ status: 'failed', error });

  const deleteExtractedFiles = useEffectEvent(() =>
    Promise.allSettled([
      runExclusively(() => services.files.deleteDirectory(RESTORE_STAGING_DIRECTORY)),
    ]),
  );
  useEffect(() => () => void deleteExtractedFiles(), []);

  /** The task includes the picker, which downloads and copies a large file before it resolves. */
  function chooseFile(): Promise<boolean> {
    return runTask(async (options) => {
      const uri = await services.documents.pickDocument();
      if (uri === null) return;
      setState({ status: 'idle' });
      const source = await runExclusively(() => extractBackupFile(services, uri, options));
      setState({ status: 'checked', source });
    }, showFailure);
  }

  /** Resolves with whether the backup was restored. */
  function startRestore(source: ExtractedBackup, mode: RestoreMode): Promise<boolean> {
    return runTask(async (options) => {
      setState({ status: 'restoring' });
      await restoreBackup({ stores, services, source, mode, reloadStores }, options).finally(() =>
        setState({ status: 'idle' }),
      );
      services.haptics.playSuccess();
      setState({ status: 'restored' });
    }, showFailure);
  }

  return { state, progress, chooseFile, startRestore, cancelTask };
}
