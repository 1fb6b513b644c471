import { chooseBackup, getButton, openTab } from '../support/jobSteps';
import { setDevSettings } from '../support/openApp';
import { downloadFile } from '../support/pdf';
import { findText, pressButton, visitDialog, type Tour } from './tour';

const INVALID_BACKUP = { name: 'notes.zip', mimeType: 'application/zip', buffer: Buffer.from('x') };
const DAYS_WITHOUT_BACKUP = 40;

export const backupTour: Tour = {
  name: 'backup',
  settings: { sampleData: 'count5', zip: 'hangs' },
  async run(page, visitScene) {
    await page.clock.setSystemTime(Date.now() + DAYS_WITHOUT_BACKUP * 86_400_000);
    await page.reload();
    await visitScene('backup-reminder', getButton(page, 'Back up'));
    await pressButton(page, 'Back up');
    await visitScene('backup');
    await pressButton(page, 'Back up now');
    await findText(page, 'Making your backup');
    await visitScene('backup-running');
    await pressButton(page, 'Cancel');
    await setDevSettings(page, { zip: 'fails' });
    await pressButton(page, 'Back up now');
    await visitScene('backup-failed', await findText(page, 'Could not make the backup'));
    await setDevSettings(page, { zip: 'works' });
    await pressButton(page, 'Back up now');
    await getButton(page, 'Share backup').waitFor();
    await visitScene('backup-ready');
    const backup = await downloadFile(getButton(page, 'Share backup'));
    await visitDialog(page, visitScene, 'confirm-backup-saved', 'Yes, it is saved');
    await visitScene('backup-saved', await findText(page, 'Backup saved'));

    await pressButton(page, /^Restore from a backup/);
    await visitScene('restore');
    await chooseBackup(page, INVALID_BACKUP);
    await findText(page, 'Not a valid backup');
    await visitScene('restore-invalid');
    await setDevSettings(page, { zip: 'hangs' });
    await chooseBackup(page, backup.path);
    await findText(page, 'Checking the backup');
    await visitScene('restore-checking');
    await pressButton(page, 'Cancel');
    await setDevSettings(page, { zip: 'works' });
    await chooseBackup(page, backup.path);
    await getButton(page, 'Merge').waitFor();
    await visitScene('restore-preview');
    await pressButton(page, 'Replace');
    await visitDialog(page, visitScene, 'confirm-replace', 'Replace everything');
    await visitDialog(page, visitScene, 'restored', 'OK');
  },
};

export const syncTour: Tour = {
  name: 'sync',
  settings: { sampleData: 'count5', cloud: 'signedOut' },
  async run(page, visitScene) {
    await openTab(page, 'Settings');
    await pressButton(page, /^Cloud sync/);
    await visitScene('sync-off');
    await pressButton(page, 'Turn on sync');
    await visitDialog(page, visitScene, 'sign-in-failed', 'OK');
    await setDevSettings(page, { cloud: 'full' });
    await pressButton(page, 'Turn on sync');
    await visitScene('cloud-full', await findText(page, /storage is full/));
    await page.getByRole('switch').click();
    await visitDialog(page, visitScene, 'confirm-sync-off');

    const syncStates = [
      ['sync-offline', { network: 'offline' }, /^Offline/],
      ['sync-unreachable', { network: 'online', cloud: 'fails' }, /^Could not reach/],
      ['synced', { cloud: 'works' }, /^Synced$/],
      ['partly-synced', { cloud: 'unreadableFiles' }, /from a newer Tankside/],
      ['signed-out', { cloud: 'signedOut' }, /^Signed out/],
      ['syncing', { cloud: 'hangs' }, /^Syncing/],
    ] as const;
    for (const [sceneName, settings, expectedText] of syncStates) {
      await setDevSettings(page, settings);
      await pressButton(page, 'Sync now');
      await visitScene(sceneName, await findText(page, expectedText));
    }
    await pressButton(page, 'Back');
    await visitScene('settings-unlocked', await findText(page, 'Lifetime unlock'));
  },
};
