import { isCustomItem, listSectionItems } from './checklist';
import type { CodePack } from './codePack';
import { CUSTOM_KEY_PREFIX } from './codePackRules';
import type { ChecklistItem, Inspection } from './inspection';
import {
  createRecord,
  createTimestamp,
  isLiveRecord,
  markDeleted,
  markDeletedById,
  UNEDITED_RECORD,
  updateRecord,
  updateRecordById,
} from './record';
import type { SystemType } from './systemType';

export type ItemAnswer = Pick<ChecklistItem, 'status' | 'note' | 'value'>;
type ItemWording = Pick<ChecklistItem, 'section' | 'label' | 'unit'>;

const EMPTY_ANSWER: ItemAnswer = { status: 'unanswered', note: '', value: null };

/** Two devices that add the same template item derive the same id. */
export function getItemId(inspectionId: string, templateKey: string): string {
  return `${inspectionId}:${templateKey}`;
}

/** The result is 1 ms later than `item`, so that an answer given on another device outranks it. */
function rewordItem(item: ChecklistItem, wording: ItemWording): ChecklistItem {
  if (updateRecord<ChecklistItem>(item, wording) === item) return item;
  return { ...item, ...wording, updatedAt: new Date(Date.parse(item.updatedAt) + 1).toISOString() };
}

/**
 * Adds the template's missing items and removes none, so that changing back restores every answer.
 * An item that exists already keeps its answer and takes the template's wording.
 */
export function applyTemplate(
  inspection: Inspection,
  pack: CodePack,
  systemType: SystemType,
): Inspection {
  const template = pack.systemTemplates[systemType];
  const itemsByKey = new Map(inspection.items.map((item) => [item.templateKey, item]));
  for (const { key, section, label, unit = null } of template) {
    const wording = { section, label, unit };
    const existingItem = itemsByKey.get(key);
    const newItem = {
      id: getItemId(inspection.id, key),
      templateKey: key,
      ...wording,
      addedAt: null,
      ...EMPTY_ANSWER,
      ...UNEDITED_RECORD,
    };
    itemsByKey.set(key, existingItem ? rewordItem(existingItem, wording) : newItem);
  }
  const templateKeys = template.map((templateItem) => templateItem.key);
  return {
    ...inspection,
    details: updateRecord(inspection.details, { systemType, templateKeys }),
    items: Array.from(itemsByKey.values()),
  };
}

export function editItem(
  inspection: Inspection,
  itemId: string,
  changes: Partial<ItemAnswer>,
): Inspection {
  return { ...inspection, items: updateRecordById(inspection.items, itemId, changes) };
}

export function listUnansweredItemIds(inspection: Inspection, section: string): string[] {
  return listSectionItems(inspection, section)
    .filter((item) => item.status === 'unanswered')
    .map((item) => item.id);
}

/** Changes only those of `itemIds` whose status is still `from`. */
export function replaceStatuses(
  inspection: Inspection,
  itemIds: string[],
  { from, to }: Record<'from' | 'to', ChecklistItem['status']>,
): Inspection {
  const items = inspection.items.map((item) =>
    itemIds.includes(item.id) && item.status === from ? updateRecord(item, { status: to }) : item,
  );
  return { ...inspection, items };
}

export function createCustomTemplateKey(uniqueId: string): string {
  return CUSTOM_KEY_PREFIX + uniqueId;
}

export function addCustomItem(
  inspection: Inspection,
  { templateKey, section, label }: Pick<ChecklistItem, 'templateKey' | 'section' | 'label'>,
): Inspection {
  const item = createRecord({
    id: getItemId(inspection.id, templateKey),
    templateKey,
    section,
    label,
    unit: null,
    addedAt: createTimestamp(inspection.items.at(-1)?.addedAt ?? undefined),
    ...EMPTY_ANSWER,
  });
  return { ...inspection, items: [...inspection.items, item] };
}

/** Deletes the answer and the photos. A template item stays, empty, for a later change of type. */
export function deleteItem(inspection: Inspection, item: ChecklistItem): Inspection {
  const { items } = editItem(inspection, item.id, EMPTY_ANSWER);
  return {
    ...inspection,
    items: isCustomItem(item) ? markDeletedById(items, item.id) : items,
    photos: inspection.photos.map((photo) =>
      photo.itemId === item.id && isLiveRecord(photo) ? markDeleted(photo) : photo,
    ),
  };
}
