import type { TemplateItem } from '@/domain/codePack';

interface ItemDefinition {
  /** Inspections store answers under this key, so a published key never changes meaning. */
  key: string;
  label: string;
  unit?: string;
  /** From the chip's label to the finding that the client reads. */
  notes: Record<string, string>;
}

export function defineSection(section: string, items: ItemDefinition[]): TemplateItem[] {
  return items.map(({ key, label, unit, notes }) => ({
    key,
    section,
    label,
    ...(unit && { unit }),
    suggestedNotes: Object.entries(notes).map(([chipLabel, text]) => ({ label: chipLabel, text })),
  }));
}
