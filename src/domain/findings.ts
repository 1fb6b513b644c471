import { listApplicableItems, listItemPhotos } from './checklist';
import { computeHash } from './hash';
import type { Inspection, Photo } from './inspection';
import { listPrintedPercReadings } from './percReadings';

export function listPrintedItemPhotos(inspection: Inspection, itemId: string): Photo[] {
  return listItemPhotos(inspection, itemId).filter((photo) => photo.isInReport);
}

export function listPrintedPhotos(inspection: Inspection): Photo[] {
  return listApplicableItems(inspection).flatMap((item) =>
    listPrintedItemPhotos(inspection, item.id),
  );
}

/**
 * Identifies what a signer agrees to: the printed findings, without timestamps.
 * Stored signatures and reports hold this hash, so its input is part of the data format.
 */
export function computeFindingsHash(inspection: Inspection): string {
  const { details } = inspection;
  const { updatedAt, deletedAt, ...systemFields } = inspection.system;
  return computeHash([
    [details.clientName, details.address, details.date, details.systemType],
    [details.codePackId, details.codePackVersion],
    inspection.gps.position,
    inspection.siteNotes.text.trim(),
    systemFields,
    inspection.sketch.elements,
    inspection.verdict.override,
    listApplicableItems(inspection).map((item) => [
      [item.section, item.label, item.status, item.note.trim(), item.value],
      listPrintedItemPhotos(inspection, item.id).map((photo) => [
        photo.id,
        photo.caption.trim(),
        photo.annotations,
      ]),
    ]),
    listPrintedPercReadings(inspection).map(({ holeLabel, minutes, inches }) => [
      holeLabel,
      minutes,
      inches,
    ]),
  ]);
}
