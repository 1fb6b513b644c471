import { isCustomItem, listApplicableItems } from './checklist';
import { addCustomItem } from './checklistEdits';
import type { Inspection, PreviousVisit } from './inspection';
import { editRecord } from './inspectionEdits';

function summarizeVisit(inspection: Inspection): PreviousVisit {
  return {
    date: inspection.details.date,
    findings: listApplicableItems(inspection).flatMap(({ templateKey, status, note }) =>
      status === 'concern' || status === 'fail' ? [{ templateKey, status, note }] : [],
    ),
  };
}

/** Copies what describes the property. Answers, measurements and the weather are not copied. */
export function copyFromPreviousVisit(inspection: Inspection, previous: Inspection): Inspection {
  const { bedrooms, occupants, tankGallons, tankMaterial } = previous.system;
  const { yearInstalled, lastPumped, permitNumber } = previous.system;
  let copy = editRecord(inspection, 'details', { previousVisit: summarizeVisit(previous) });
  copy = editRecord(copy, 'sketch', { elements: previous.sketch.elements });
  copy = editRecord(copy, 'system', {
    bedrooms,
    occupants,
    tankGallons,
    tankMaterial,
    yearInstalled,
    lastPumped,
    permitNumber,
  });
  return listApplicableItems(previous).filter(isCustomItem).reduce(addCustomItem, copy);
}
