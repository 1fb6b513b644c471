/** HTML or SVG source in which all text has been escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | Markup | readonly Markup[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
const CHARACTERS_BY_ENTITY = new Map(
  Object.entries(ENTITIES).map(([character, entity]) => [entity, character]),
);

/** Reverses the escaping that `markup` applies. */
export function unescapeText(text: string): string {
  return text.replace(/&[#\w]+;/g, (entity) => CHARACTERS_BY_ENTITY.get(entity) ?? entity);
}

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => ENTITIES[match] ?? '');
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, in content and in quoted attributes. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals
      .map((literal, index) => literal + serializeValue(values[index] ?? ''))
      .join(''),
  };
}

/** Skips escaping. `source` must come from the report's own code, never from a user. */
export function trustMarkup(source: string): Markup {
  return { source };
}
