import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatImageCounts } from '@/domain/backupSummary';

import { createDevice, extractZip, restoreZip } from '../support/backups';

// Inspectors keep backups for years, so this file must keep restoring. Never regenerate it.
const zip = readFileSync(path.join(__dirname, '../fixtures/backup-v1.zip'));

async function restoreOnNewDevice() {
  const device = await createDevice({ profile: null });
  await restoreZip(device, zip, 'replace');
  return device.stores;
}

test('a version 1 backup has all of its images', async () => {
  const { summary } = await extractZip(await createDevice(), zip);
  expect(formatImageCounts(summary.images)).toBe('6 photos, 3 signatures, 1 logo');
  expect(summary.missingImages).toEqual([]);
});

test('a version 1 backup’s inspections keep their status and result', async () => {
  const { summaries } = (await restoreOnNewDevice()).index.state.getState();
  expect(Object.fromEntries(summaries.map((summary) => [summary.id, summary]))).toMatchObject({
    'sent-inspection': { clientName: 'Marisol Peña', status: 'sent', result: 'fail' },
    'draft-inspection': { codePackName: 'Massachusetts', status: 'draft', result: 'incomplete' },
  });
});

test('a version 1 backup restores the profile, the saved notes and the default pack', async () => {
  const { profile, savedNotes, settings } = await restoreOnNewDevice();
  expect([profile.getState(), savedNotes.getState(), settings.getState()]).toMatchObject([
    { name: 'Dana Whitfield', signaturePath: 'profile/signature.png' },
    [{ text: 'Replace with a sanitary tee.' }],
    { defaultCodePackId: 'massachusetts' },
  ]);
});
