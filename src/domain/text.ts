export const DISCLAIMER =
  'Tankside is a documentation and reference tool only. It does not replace licensing or local ' +
  'requirements. Sizing values are typical guidance, and local code governs.';

/** Example: `1 photo`, `2 photos`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFileSize(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.max(1, Math.round(byteCount / 1e3))} KB`;
  if (byteCount < 999_950_000) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Drops case, accents and apostrophes, and turns other punctuation into single spaces. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s.,#-]+/g, ' ')
    .trim();
}
