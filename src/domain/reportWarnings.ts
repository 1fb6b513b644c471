import { listApplicableItems, listItemPhotos } from './checklist';
import type { Inspection } from './inspection';
import { countStatuses } from './result';
import { findSignature, isSignatureOutdated } from './signatures';
import { formatCount } from './text';

/** What the inspector should know before the report is generated, in the user's words. */
export function listReportWarnings(inspection: Inspection, missingImageCount: number): string[] {
  const { unanswered } = countStatuses(listApplicableItems(inspection));
  const clientSignature = findSignature(inspection, 'client');
  const warnings = [
    unanswered > 0 && `${formatCount(unanswered, 'unanswered item')} will print as not inspected.`,
    !findSignature(inspection, 'inspector') && 'You have not signed it.',
    clientSignature !== undefined &&
      isSignatureOutdated(inspection, clientSignature) &&
      'The findings changed after the client signed, so that signature will be left out.',
    missingImageCount > 0 &&
      `${formatCount(missingImageCount, 'picture')} not on this device yet will be left blank.`,
  ];
  return warnings.filter((warning) => warning !== false);
}

/** Names a printed image as the inspector knows it. The logo is the only one of the profile. */
export function describePrintedImage(inspection: Inspection, filePath: string): string {
  const photo = inspection.photos.find((candidate) => candidate.filePath === filePath);
  if (photo) {
    const photoNumber = listItemPhotos(inspection, photo.itemId).indexOf(photo) + 1;
    const item = inspection.items.find(({ id }) => id === photo.itemId);
    return `photo ${photoNumber} of “${item?.label}”`;
  }
  const signature = inspection.signatures.find((candidate) => candidate.filePath === filePath);
  return signature ? `the ${signature.id}’s signature` : 'your logo';
}
