import type { ChecklistItem, Inspection, Photo } from './inspection';
import { compareStrings, isLiveRecord } from './record';

export interface ChecklistSection {
  title: string;
  items: ChecklistItem[];
}

export function isCustomItem(item: ChecklistItem): boolean {
  return item.addedAt !== null;
}

/** The items that count and print: the current template's in its order, then the custom ones. */
export function listApplicableItems(inspection: Inspection): ChecklistItem[] {
  const { details, items } = inspection;
  // Deleting an item empties it, so an answer on a deleted item is one that the deletion missed.
  const liveItems = items.filter((item) => isLiveRecord(item) || hasAnswer(inspection, item));
  const itemsByKey = new Map(liveItems.map((item) => [item.templateKey, item]));
  const customItems = liveItems
    .filter(isCustomItem)
    .sort((left, right) => compareStrings(left.addedAt + left.id, right.addedAt + right.id));
  return [...details.templateKeys.flatMap((key) => itemsByKey.get(key) ?? []), ...customItems];
}

export function listSections(inspection: Inspection): ChecklistSection[] {
  const itemsByTitle = new Map<string, ChecklistItem[]>();
  for (const item of listApplicableItems(inspection)) {
    itemsByTitle.set(item.section, [...(itemsByTitle.get(item.section) ?? []), item]);
  }
  return Array.from(itemsByTitle, ([title, items]) => ({ title, items }));
}

export function listSectionItems(inspection: Inspection, section: string): ChecklistItem[] {
  return listApplicableItems(inspection).filter((item) => item.section === section);
}

/** Searches on from `afterItemId` and wraps around, so that an item left for later can be skipped. */
export function findNextUnanswered(
  inspection: Inspection,
  afterItemId: string | undefined,
): ChecklistItem | undefined {
  const items = listSections(inspection).flatMap((section) => section.items);
  const startIndex = items.findIndex((item) => item.id === afterItemId) + 1;
  return [...items.slice(startIndex), ...items].find((item) => item.status === 'unanswered');
}

export function listItemPhotos({ photos }: Pick<Inspection, 'photos'>, itemId: string): Photo[] {
  return photos
    .filter((photo) => photo.itemId === itemId && isLiveRecord(photo))
    .sort((left, right) => compareStrings(left.takenAt + left.id, right.takenAt + right.id));
}

function hasAnswer(inspection: Inspection, item: ChecklistItem): boolean {
  return (
    item.status !== 'unanswered' ||
    item.note.trim() !== '' ||
    item.value !== null ||
    listItemPhotos(inspection, item.id).length > 0
  );
}

/** Answered items of another system type. They neither count nor print. */
export function listOrphanedItems(inspection: Inspection): ChecklistItem[] {
  const templateKeys = new Set(inspection.details.templateKeys);
  return inspection.items.filter(
    (item) =>
      !isCustomItem(item) && !templateKeys.has(item.templateKey) && hasAnswer(inspection, item),
  );
}
