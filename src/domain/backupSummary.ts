import { listBackupImages, type Backup, type BackupImage } from './backup';
import { formatShortDate } from './dates';
import { isLiveRecord } from './record';
import { formatCount } from './text';

export interface BackupSummary {
  createdAt: string;
  inspectorName: string;
  company: string;
  /** One for each inspection, oldest first. */
  inspectionDates: string[];
  images: BackupImage[];
  /** Images that a record refers to and the archive lacks. */
  missingImages: BackupImage[];
  savedNoteCount: number;
  codePackNames: string[];
}

export function summarizeBackup(backup: Backup, archivedPaths: Set<string>): BackupSummary {
  const images = listBackupImages(backup);
  return {
    createdAt: backup.createdAt,
    inspectorName: backup.profile.name,
    company: backup.profile.company,
    inspectionDates: backup.inspections.map(({ details }) => details.date).sort(),
    images: images.filter(({ path }) => archivedPaths.has(path)),
    missingImages: images.filter(({ path }) => !archivedPaths.has(path)),
    savedNoteCount: backup.savedNotes.filter(isLiveRecord).length,
    codePackNames: backup.codePacks.map(({ name, version }) => `${name} ${version}`),
  };
}

/** Example: `12 photos, 2 signatures, 1 logo`. */
export function formatImageCounts(images: BackupImage[]): string {
  return (['photo', 'signature', 'logo'] as const)
    .map((kind) => ({ kind, count: images.filter((image) => image.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => formatCount(count, kind))
    .join(', ');
}

/** Example: `Mar 2, 2026 to Jan 8, 2027`. */
export function formatDateRange(sortedDates: string[]): string {
  const endDates = new Set([...sortedDates.slice(0, 1), ...sortedDates.slice(-1)]);
  return Array.from(endDates, formatShortDate).join(' to ');
}
