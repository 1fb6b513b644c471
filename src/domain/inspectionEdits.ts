import { applyTemplate } from './checklistEdits';
import type { CodePack } from './codePack';
import {
  listRecords,
  type DeletionMarker,
  type Inspection,
  type InspectionDetails,
  type SingleRecordKey,
  type StoredInspection,
} from './inspection';
import {
  createRecord,
  createTimestamp,
  isLiveRecord,
  UNEDITED_RECORD,
  updateRecord,
} from './record';

export type InspectionInput = Pick<
  InspectionDetails,
  'clientName' | 'clientEmail' | 'address' | 'date' | 'systemType'
>;

export function createInspection(id: string, input: InspectionInput, pack: CodePack): Inspection {
  const emptyInspection: Inspection = {
    id,
    deletedAt: null,
    details: createRecord({
      ...input,
      templateKeys: [],
      codePackId: pack.id,
      codePackName: pack.name,
      codePackVersion: pack.version,
      previousVisit: null,
      createdAt: createTimestamp(),
    }),
    gps: { position: null, ...UNEDITED_RECORD },
    siteNotes: { text: '', ...UNEDITED_RECORD },
    system: {
      bedrooms: null,
      occupants: null,
      tankGallons: null,
      tankMaterial: '',
      yearInstalled: null,
      lastPumped: '',
      permitNumber: '',
      weather: '',
      liquidDepthInches: null,
      sludgeInches: null,
      scumInches: null,
      ...UNEDITED_RECORD,
    },
    sketch: { elements: [], ...UNEDITED_RECORD },
    perc: { isInReport: true, ...UNEDITED_RECORD },
    verdict: { override: null, ...UNEDITED_RECORD },
    nextService: { date: null, ...UNEDITED_RECORD },
    report: { contentHash: null, ...UNEDITED_RECORD },
    delivery: { contentHash: null, sentAt: null, ...UNEDITED_RECORD },
    restoration: UNEDITED_RECORD,
    items: [],
    photos: [],
    percReadings: [],
    signatures: [],
  };
  return applyTemplate(emptyInspection, pack, input.systemType);
}

/** Changes one of the inspection's single records, such as `siteNotes`, and no other. */
export function editRecord<Key extends SingleRecordKey>(
  inspection: Inspection,
  key: Key,
  changes: Partial<Inspection[Key]>,
): Inspection {
  return { ...inspection, [key]: updateRecord(inspection[key], changes) };
}

/** The recorded pack version changes only when `pack` is another jurisdiction's. */
export function editDetails(
  inspection: Inspection,
  { systemType, ...fields }: InspectionInput,
  pack: CodePack,
): Inspection {
  const editedInspection = editRecord(inspection, 'details', fields);
  if (pack.id !== inspection.details.codePackId) {
    const packFields = {
      codePackId: pack.id,
      codePackName: pack.name,
      codePackVersion: pack.version,
    };
    return applyTemplate(editRecord(editedInspection, 'details', packFields), pack, systemType);
  }
  if (systemType === inspection.details.systemType) return editedInspection;
  return applyTemplate(editedInspection, pack, systemType);
}

export function getLatestTimestamp(inspection: StoredInspection): string {
  if (inspection.deletedAt !== null) return inspection.deletedAt;
  return listRecords(inspection)
    .map((record) => record.updatedAt)
    .reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest));
}

export function createDeletionMarker(inspection: StoredInspection): DeletionMarker {
  return { id: inspection.id, deletedAt: createTimestamp(getLatestTimestamp(inspection)) };
}

/**
 * Makes a backup's inspection later than `localCopy`, which may be a deletion marker. The other
 * records keep their timestamps, so that the backup's content never replaces a newer edit.
 */
export function markRestored(
  inspection: Inspection,
  localCopy: StoredInspection | null,
): Inspection {
  const updatedAt = createTimestamp(getLatestTimestamp(localCopy ?? inspection));
  return { ...inspection, restoration: { updatedAt, deletedAt: null } };
}

export function listImagePaths(inspection: StoredInspection): string[] {
  if (inspection.deletedAt !== null) return [];
  return [...inspection.photos, ...inspection.signatures]
    .filter(isLiveRecord)
    .map((record) => record.filePath);
}
