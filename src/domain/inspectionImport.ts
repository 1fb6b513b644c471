import { getInspectionDirectory } from './filePaths';
import { inspectionSchema, RECORD_LIST_KEYS, type Inspection } from './inspection';
import { hasUniqueIds } from './record';

/** Deleting a record deletes its file, which therefore must not belong to anything else. */
function hasOnlyOwnFiles({ id, photos, signatures }: Inspection): boolean {
  const prefix = `${getInspectionDirectory(id)}/`;
  return [...photos, ...signatures].every(({ filePath }) => filePath.startsWith(prefix));
}

/** An inspection from a backup or a cloud file, which this app may not have written. */
export const importedInspectionSchema = inspectionSchema
  .refine(hasOnlyOwnFiles, 'every filePath must be in the directory of the inspection')
  .refine(
    (inspection) => RECORD_LIST_KEYS.every((key) => hasUniqueIds(inspection[key])),
    'record ids must be unique',
  );
