import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, type Backup } from '@/domain/backup';
import type { CodePack } from '@/domain/codePack';
import { findNearestPack, listLatestPacks } from '@/domain/codePackVersions';
import type { Inspection } from '@/domain/inspection';
import type { ArchiveServices } from '@/services/backup/staging';
import { writeBackupFile, type BackupFile } from '@/services/backup/writeBackupFile';
import { processSequentially, scaleProgress, type TaskOptions } from '@/services/tasks';

import { isBundledPack } from '../codePackStore';
import { UnreadableInspectionError } from '../inspectionStore';
import type { AppStores } from '../loadAppStores';
import { runExclusively } from './runExclusively';

export interface CreatedBackup extends BackupFile {
  /** How many inspections the backup lacks because their stored value is unreadable. */
  unreadableCount: number;
}

async function readInspections(stores: AppStores, options: TaskOptions) {
  await stores.index.saveIndex();
  const { summaries, unreadableIds } = stores.index.state.getState();
  const ids = new Set([...summaries.map(({ id }) => id), ...unreadableIds]);
  const inspections: Inspection[] = [];
  let unreadableCount = 0;
  await processSequentially(Array.from(ids), options, async (id) => {
    try {
      const inspection = await stores.inspections.readInspection(id);
      if (inspection?.deletedAt === null) inspections.push(inspection);
    } catch (error) {
      if (!(error instanceof UnreadableInspectionError)) throw error;
      unreadableCount += 1;
    }
  });
  return { inspections, unreadableCount };
}

function listDownloadedPacksInUse(stores: AppStores, inspections: Inspection[]): CodePack[] {
  const packs = stores.codePacks.packs.getState();
  const { defaultCodePackId } = stores.settings.getState();
  const packsInUse = new Set([
    listLatestPacks(packs).find(({ id }) => id === defaultCodePackId),
    ...inspections.map(({ details }) =>
      findNearestPack(packs, details.codePackId, details.codePackVersion),
    ),
  ]);
  return packs.filter((pack) => packsInUse.has(pack) && !isBundledPack(pack));
}

export function createBackup(
  stores: AppStores,
  services: ArchiveServices,
  options: TaskOptions,
): Promise<CreatedBackup> {
  async function writeBackup(): Promise<CreatedBackup> {
    const createdAt = new Date().toISOString();
    const profile = stores.profile.getState();
    if (profile === null) throw new Error('A backup requires a profile');
    const { inspections, unreadableCount } = await readInspections(
      stores,
      scaleProgress(options, 0, 0.2),
    );
    const backup: Backup = {
      format: BACKUP_FORMAT,
      formatVersion: BACKUP_FORMAT_VERSION,
      createdAt,
      profile,
      savedNotes: stores.savedNotes.getState(),
      defaultCodePackId: stores.settings.getState().defaultCodePackId,
      codePacks: listDownloadedPacksInUse(stores, inspections),
      inspections,
    };
    const file = await writeBackupFile(services, backup, scaleProgress(options, 0.2, 1));
    return { ...file, unreadableCount };
  }

  // A pulled deletion would otherwise remove an image between its record's read and its copy.
  return runExclusively(() => stores.sync.runPaused(writeBackup));
}
