import { useStore } from 'zustand';

import { SyncFacts } from '@/components/sync/SyncFacts';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { getSignInAdvice } from '@/components/sync/syncText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { formatCount } from '@/domain/text';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';

export function SyncScreen() {
  const { providerName } = useServices().cloudSync;
  const { sync } = useStores();
  const state = useStore(sync.state);
  const { showMessage, askConfirmation } = useDialogs();
  const { isRunning, runTask } = useExclusiveTask();

  async function signInAndSync(): Promise<void> {
    if ((await sync.enableSync()) !== 'unavailable') return;
    await showMessage({
      tone: 'warning',
      title: `Could not sign in to ${providerName}`,
      message: getSignInAdvice(providerName),
    });
  }

  async function turnSyncOff(): Promise<void> {
    const isConfirmed =
      state.pendingCount === 0 ||
      (await askConfirmation({
        tone: 'warning',
        title: 'Turn off sync?',
        message: `Your other devices will be missing ${formatCount(state.pendingCount, 'change')} until you turn it on again. Nothing is deleted.`,
        confirmLabel: 'Turn off',
      }));
    if (isConfirmed) sync.disableSync();
  }

  const turnSyncOn = () => runTask(signInAndSync);

  function renderMainAction() {
    if (!state.isEnabled) {
      return <Button label="Turn on sync" isBusy={isRunning} onPress={turnSyncOn} />;
    }
    // Only the Settings app can sign in to iCloud.
    if (state.failure === 'signedOut' && providerName === 'Google Drive') {
      return <Button label="Sign in to Google" isBusy={isRunning} onPress={turnSyncOn} />;
    }
    return <Button label="Sync now" icon="sync" isBusy={state.isSyncing} onPress={sync.syncNow} />;
  }

  return (
    <Screen header={<Header kind="pushed" title="Cloud sync" />} footer={renderMainAction()}>
      <ListGroup>
        <SwitchRow
          icon="cloud-outline"
          title={`Sync with ${providerName}`}
          subtitle={state.isEnabled ? 'On' : 'Off. Nothing is sent or received.'}
          isOn={state.isEnabled}
          onChange={(isOn) => (isOn ? turnSyncOn() : turnSyncOff())}
        />
      </ListGroup>
      {state.isEnabled && <SyncStatusCard state={state} />}
      {state.isEnabled && <SyncNotices report={state} />}
      <SyncFacts />
    </Screen>
  );
}
